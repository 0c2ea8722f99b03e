import { StyleSheet, View } from 'react-native';

import { Banner, Button, FactList, FactRow, Row, SwitchRow, Text } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useIsBackgroundAllowed } from 'src/hooks/useBackgroundChecks';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useServices } from 'src/hooks/useServices';
import { formatKnown, joinSpoken } from 'src/i18n/phrases';
import { updateSettings } from 'src/store/settings';
import { SPACING, useTheme } from 'src/theme';

function QuietTimeRow({ name }: { name: 'quietStart' | 'quietEnd' }) {
  const { t, format, localeTag } = useLocalizer();
  const { store, device } = useServices();
  const { TimePicker } = device.views;
  const value = useAppStore(state => state.settings[name]);
  const spokenLabel = joinSpoken([t('settings.quietHours'), t(`settings.${name}`)]);
  const time = format.timeOfDay(value);
  return (
    <Row isWrapping isSpread style={styles.timeRow}>
      <Text variant="bodyMedium">{t(`settings.${name}`)}</Text>
      <View>
        <TimePicker
          value={value}
          onChange={changedValue => updateSettings(store, { [name]: changedValue })}
          accessibilityLabel={spokenLabel}
          languageTag={localeTag}
          colorScheme={useTheme().mode}
          renderTrigger={openPicker => (
            <Button
              label={time}
              accessibilityLabel={joinSpoken([spokenLabel, time])}
              variant="second"
              isSmall
              onPress={openPicker}
            />
          )}
        />
      </View>
    </Row>
  );
}

export function AlertSettings() {
  const { t, format } = useLocalizer();
  const { store, device } = useServices();
  const settings = useAppStore(state => state.settings);
  const isBackgroundAllowed = useIsBackgroundAllowed();
  const now = useCurrentTime();
  const lastCheck = formatKnown(settings.lastBackgroundCheckAt, ts => format.age(ts, now));
  return (
    <>
      <FactList>
        <SwitchRow
          icon="sync"
          tone="cyan"
          title={t('settings.backgroundChecks')}
          hint={t('settings.backgroundHint')}
          isOn={settings.backgroundChecks}
          onChange={backgroundChecks => updateSettings(store, { backgroundChecks })}
        />
        {settings.backgroundChecks && (
          <FactRow
            icon="history"
            label={t('settings.lastBackgroundCheck')}
            value={lastCheck ?? t('settings.never')}
          />
        )}
        <SwitchRow
          icon="bedtime"
          tone="purple"
          title={t('settings.quietHours')}
          hint={t('settings.quietHint')}
          isOn={settings.quietEnabled}
          onChange={quietEnabled => updateSettings(store, { quietEnabled })}
        />
        {settings.quietEnabled && <QuietTimeRow name="quietStart" />}
        {settings.quietEnabled && <QuietTimeRow name="quietEnd" />}
      </FactList>
      {settings.quietEnabled && settings.quietStart === settings.quietEnd && (
        <Banner tone="amber" message={t('settings.quietEmpty')} />
      )}
      {settings.backgroundChecks && !isBackgroundAllowed && (
        <Banner
          tone="amber"
          message={t('settings.backgroundBlocked')}
          actions={[
            { label: t('common.openSettings'), onPress: () => device.links.openAppSettings() },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ timeRow: { paddingVertical: SPACING.sm } });
