import { widgetViewAt } from '../view';
import { variantsOf } from './layouts';

/** Shown before the app's first launch. Prebuild evaluates this in Node, so it imports nothing native. */
export default variantsOf(widgetViewAt('unopened', new Date()));
