import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  radii,
  spacing,
} from '../../../theme';
import { useBackButton } from '../../hooks/useBackButton';
import { RowGroup } from './Card';
import { useConfirmDiscard } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The state of the enclosing sheet; null outside one. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

const SetUnsavedChangesContext = createContext<
  (hasUnsavedChanges: boolean) => void
>(() => undefined);

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const OPEN_SNAP_INDEX = 0;

/** Makes the enclosing sheet ask before the user closes it, while `hasUnsavedChanges`. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(SetUnsavedChangesContext);
  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [hasUnsavedChanges, setHasUnsavedChanges],
  );
}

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
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const confirmDiscard = useConfirmDiscard();

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useBackButton(true, requestClose);

  async function requestClose(): Promise<void> {
    Keyboard.dismiss();
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  function renderGuardedBackdrop(
    props: BottomSheetBackdropProps,
  ): ReactElement {
    // With `pressBehavior="none"` the library would not call `onPress`.
    return (
      <Backdrop
        {...props}
        pressBehavior={OPEN_SNAP_INDEX}
        onPress={requestClose}
      />
    );
  }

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
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={hasUnsavedChanges ? renderGuardedBackdrop : Backdrop}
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
              onPress={requestClose}
            />
          </View>
          <SheetStateContext.Provider value={hasOpened ? 'open' : 'opening'}>
            <SetUnsavedChangesContext.Provider value={setHasUnsavedChanges}>
              {children}
            </SetUnsavedChangesContext.Provider>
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

function Backdrop(
  props: ComponentProps<typeof BottomSheetBackdrop>,
): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={OPEN_SNAP_INDEX}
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
