import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorDot, Text, Touchable } from '../../../shared/components/ui';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { TAG_COLORS } from '../tagColors';

const SWATCH_SIZE = 32;
const RING_WIDTH = 2;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({
  value,
  onChange,
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('tags.color')}>
      <Text variant="captionStrong">{t('tags.color')}</Text>
      <View style={styles.swatches}>
        {TAG_COLORS.map(({ name, hex }) => {
          const isSelected = hex === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`tags.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(hex)}
              style={styles.target}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <ColorDot color={hex} size={SWATCH_SIZE} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '20%', alignItems: 'center', paddingVertical: spacing.xs },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedRing: { borderWidth: RING_WIDTH, borderColor: colors.text },
}));
