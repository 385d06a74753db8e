import type { Tabs } from 'expo-router';
import type { ComponentProps } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'stats', title: 'Stats', icon: 'bar-chart-2' },
  { name: 'journal', title: 'Journal', icon: 'book-open' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

/** VoiceOver gives a view with the role 'tab' no trait at all. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Props = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export const TabBar = ({ state, navigation, insets }: Props) => (
  <View
    role="tablist"
    className="flex-row justify-center border-t border-border bg-background"
    style={{ paddingBottom: insets.bottom }}
  >
    {TABS.map(({ name, title, icon }) => {
      const selected = state.routes[state.index]?.name === name;
      return (
        <Pressable
          key={name}
          role={TAB_ROLE}
          aria-label={title}
          aria-selected={selected}
          onPress={() => navigation.navigate(name)}
          className="min-h-14 max-w-40 flex-1 items-center justify-center gap-0.5 py-1 active:bg-muted"
        >
          <Icon name={icon} size={22} color={selected ? 'link' : 'subtle'} />
          <Text
            maxFontSizeMultiplier={1.4}
            className={twMerge(
              'text-[12px] leading-[16px]',
              selected ? 'font-semibold text-link' : 'text-subtle',
            )}
          >
            {title}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
