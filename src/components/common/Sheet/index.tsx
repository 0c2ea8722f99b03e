import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from 'src/hooks/useLayout';
import { defineStyles, MOTION, RADII, SHADOWS, SIZES, SPACING } from 'src/theme';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const ANIMATION = { duration: MOTION.sheetMs };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, useStyles().backdrop]}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

interface SheetProps {
  title: string;
  /** Starts the closing animation, which ends with `onClosed`. */
  isClosing: boolean;
  onRequestClose(): void;
  onClosed(): void;
  children: ReactNode;
}

export function Sheet({ title, isClosing, onRequestClose, onClosed, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const sideInset = Math.max(insets.left, insets.right);
  const marginHorizontal = useLayout().isTablet ? (width - SIZES.formColumn) / 2 : sideInset;
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<View>(null);

  function announceOpening(snapIndex: number) {
    if (snapIndex < 0 || !titleRef.current) {
      return;
    }
    if (Platform.OS === 'ios') {
      // VoiceOver is not notified that the control under its cursor has been hidden.
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    } else {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    sheetRef.current?.close();
    // The library reports no close for a sheet that had not finished opening.
    const timer = setTimeout(onClosed, MOTION.sheetMs);
    return () => clearTimeout(timer);
  }, [isClosing, onClosed]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <BottomSheet
      ref={sheetRef}
      onChange={announceOpening}
      onClose={onClosed}
      enablePanDownToClose
      topInset={insets.top + SPACING.lg}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      style={{ marginHorizontal }}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onRequestClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          <View style={styles.handle} />
          <Row isSpread style={styles.titleRow}>
            <View ref={titleRef} accessible role="heading" aria-level={1} style={styles.title}>
              <Text variant="heading">{title}</Text>
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onRequestClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = defineStyles(theme => ({
  backdrop: { backgroundColor: theme.backdrop },
  background: {
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: theme.raised,
    boxShadow: SHADOWS.high,
  },
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: theme.line,
  },
  titleRow: { marginTop: -SPACING.xs, marginEnd: -SPACING.sm },
  title: { flexShrink: 1 },
}));
