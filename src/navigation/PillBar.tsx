import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/glyphs';
import { shadows } from '@/constants/shadows';
import { tabBar } from '@/constants/sizes';

import type { TabRoutes } from './routes';

const TAB_WIDTH = 90;

const icons: Record<keyof TabRoutes, IconName> = {
  Plans: 'flag',
  Templates: 'layer-group',
  Settings: 'gear',
};

export function PillBar({
  state: { index, routes },
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * TAB_WIDTH, { duration: 180 }) }],
  }));

  return (
    <View
      className="absolute self-center rounded-full border border-divider bg-card p-1"
      style={[shadows.floating, { height: tabBar.height, bottom: insets.bottom + tabBar.gapBelow }]}
    >
      <View role="tablist" className="flex-1 flex-row">
        <Animated.View style={[{ position: 'absolute', width: TAB_WIDTH, height: '100%' }, slide]}>
          <View className="flex-1 rounded-full bg-accentTint" />
        </Animated.View>
        {routes.map(({ key, name }, position) => {
          const tone = position === index ? 'accent' : 'body';
          return (
            <Tap
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={position === index}
              onPress={() => navigation.navigate(name)}
              className="items-center justify-center gap-0.5 rounded-full"
              style={{ width: TAB_WIDTH }}
            >
              <Icon name={icons[name as keyof TabRoutes]} size={20} tone={tone} />
              <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
