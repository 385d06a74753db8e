export const reanimated = () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
});
