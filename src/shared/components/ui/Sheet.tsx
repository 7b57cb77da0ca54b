import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  radii,
  spacing,
} from '../../../theme';
import { useBackButton } from '../../hooks/useBackButton';
import { RowGroup } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The state of the enclosing sheet; null outside one. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal above the navigator, so the screen's contexts are unavailable. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. The content is mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useBackButton(true, onClose);

  // The modal also reports the end of the exit animation that follows an unmount.
  function handleDismiss(): void {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      onChange={() => setHasOpened(true)}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.heading}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text color="textSecondary">{subtitle}</Text>
              )}
            </View>
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <SheetStateContext.Provider value={hasOpened ? 'open' : 'opening'}>
            {children}
          </SheetStateContext.Provider>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** `Row`s in a sheet, aligned with its title. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <RowGroup style={styles.rows}>{children}</RowGroup>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 36, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  heading: { flexDirection: 'row', marginRight: -spacing.md },
  rows: { marginHorizontal: -spacing.lg },
  titles: { flex: 1, gap: 2, paddingTop: spacing.sm },
}));
