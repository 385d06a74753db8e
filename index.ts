// First, or Fast Refresh does not work in a browser.
import '@expo/metro-runtime';

import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { memo } from 'react';

import './background';

// Voltra sets the root's props when the app returns from the background, and the router would
// then build every screen anew. The root uses no props, so it never needs to render again.
const propsNeverMatter = () => true;
renderRootComponent(memo(App, propsNeverMatter));
