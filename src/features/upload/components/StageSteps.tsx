import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUploadProgress } from '../../../services/data';
import { Icon, RowGroup, Text } from '../../../shared/components/ui';
import { sizes, spacing } from '../../../theme';
import { isSuccessStage, type TrackedUpload } from '../utils/uploadStage';

const STEP_ICONS = {
  completed: { name: 'check-circle', color: 'success' },
  active: { name: 'circle-slice-5', color: 'accent' },
  pending: { name: 'circle-outline', color: 'border' },
} as const;

interface StepProps {
  label: string;
  state: keyof typeof STEP_ICONS;
  detail?: string;
}

function Step({ label, state, detail }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={[label, detail, t(`upload.steps.${state}`)]
        .filter(Boolean)
        .join(', ')}
      style={styles.step}
    >
      <Icon {...STEP_ICONS[state]} size={24} />
      <Text
        variant="bodyStrong"
        color={state === 'pending' ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" isTabular>
        {detail}
      </Text>
    </View>
  );
}

export function StageSteps({ upload, stage }: TrackedUpload): ReactElement {
  const { t } = useTranslation();
  const sentFraction = useUploadProgress(upload.id) ?? 0;
  const isUploaded = upload.state === 'uploaded';
  const unsentState = stage === 'uploading' ? 'active' : 'pending';
  const doneState = isSuccessStage(stage) ? 'completed' : 'pending';
  return (
    <RowGroup>
      <Step
        label={t('common.statuses.uploading')}
        state={isUploaded ? 'completed' : unsentState}
        detail={t('upload.percent', {
          percent: isUploaded ? 100 : Math.round(sentFraction * 100),
        })}
      />
      <Step
        label={t('common.statuses.extracting')}
        state={stage === 'extracting' ? 'active' : doneState}
      />
      <Step label={t('common.done')} state={doneState} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
