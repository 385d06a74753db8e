import 'expo-router/entry';

import './background';
