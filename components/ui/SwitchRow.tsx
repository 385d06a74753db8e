import { ROW_CLASSES, RowWords, type Words } from './RowWords';
import { Switch, type SwitchProps } from './Switch';

export const SwitchRow = ({
  on,
  onChange,
  ...words
}: Words & Pick<SwitchProps, 'on' | 'onChange'>) => (
  <Switch
    label={words.title}
    hint={words.detail}
    on={on}
    onChange={onChange}
    className={ROW_CLASSES}
  >
    <RowWords {...words} />
  </Switch>
);
