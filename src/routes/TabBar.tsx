import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { joinSpoken } from 'src/i18n/phrases';
import { countUnreadAlerts } from 'src/store/alerts';
import { defineStyles, RADII, SPACING, useTheme } from 'src/theme';
import type { TabRoutes } from 'src/types/navigation';

const MAX_LABEL_SCALE = 1.2;

const TABS = {
  Dashboard: { icon: 'dashboard', labelKey: 'tabs.dashboard' },
  Storage: { icon: 'storage', labelKey: 'tabs.storage' },
  Containers: { icon: 'view-in-ar', labelKey: 'tabs.containers' },
  Vms: { icon: 'computer', labelKey: 'tabs.vms' },
  Alerts: { icon: 'notifications', labelKey: 'tabs.alerts' },
} as const;

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onSelect(name: keyof TabRoutes): void;
}

const TabButton = memo(function TabButtonView({ name, isSelected, onSelect }: TabButtonProps) {
  const { t, format } = useLocalizer();
  const { isTablet } = useLayout();
  const theme = useTheme();
  const styles = useStyles();
  const unreadCount = useAppStore(({ slices }) =>
    name === 'Alerts'
      ? countUnreadAlerts(Object.values(slices).flatMap(slice => slice.alertLog.alerts))
      : 0,
  );
  const label = t(TABS[name].labelKey);
  const color = isSelected ? theme.tones.green.ink : theme.muted;
  return (
    <Touchable
      role="tab"
      label={joinSpoken([
        label,
        unreadCount > 0 && t('alerts.unreadCount', { count: unreadCount }),
      ])}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, !isTablet && styles.bottomTab]}
    >
      {/* On Android, a flattened view that gains a background loses its radius. */}
      <View collapsable={false} style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        <Icon name={TABS[name].icon} size={22} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="tab" color={theme.card} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {format.integer(unreadCount)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tab" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
});

/** A bottom bar on a phone, and a side rail with Settings at its foot on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalizer();
  const { isTablet } = useLayout();
  const styles = useStyles();
  const safeArea = { paddingBottom: insets.bottom };
  // Merging keeps the record that is chosen in the tab's detail pane.
  const selectTab = useCallback(
    (name: keyof TabRoutes) => navigation.navigate(name, undefined, { merge: true }),
    [navigation],
  );
  const buttons = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      name={name as keyof TabRoutes}
      isSelected={index === state.index}
      onSelect={selectTab}
    />
  ));

  if (!isTablet) {
    return (
      <View role="tablist" style={[styles.bar, safeArea]}>
        {buttons}
      </View>
    );
  }
  return (
    <View style={[styles.rail, safeArea]}>
      <ScrollView contentContainerStyle={styles.railContent} showsVerticalScrollIndicator={false}>
        <View role="tablist" style={styles.railTabs}>
          {buttons}
        </View>
      </ScrollView>
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.line,
    backgroundColor: theme.card,
  },
  rail: {
    width: 88,
    borderEndWidth: StyleSheet.hairlineWidth,
    borderEndColor: theme.line,
    backgroundColor: theme.card,
  },
  railContent: { flexGrow: 1, paddingVertical: SPACING.xs },
  // The tabs move closer together on a phone in landscape.
  railTabs: { flexGrow: 1, maxHeight: 340, justifyContent: 'space-evenly' },
  tab: { minHeight: 52, alignItems: 'center', gap: SPACING.xxs },
  // A long label takes width from its neighbours instead of wrapping.
  bottomTab: { flexGrow: 1, minHeight: 64, minWidth: '16%' },
  capsule: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.inset,
  },
  selectedCapsule: { backgroundColor: theme.tones.green.tint },
  badge: {
    position: 'absolute',
    top: -2,
    end: 4,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.capsule,
    backgroundColor: theme.tones.red.ink,
  },
}));
