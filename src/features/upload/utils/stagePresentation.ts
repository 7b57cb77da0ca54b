import { i18n } from '../../../i18n';
import type { IconName } from '../../../shared/components/ui';
import type { Tone } from '../../../theme';
import type { TrackedUpload, UploadStage } from './uploadStage';

interface StageStyle {
  icon: IconName;
  tone: Tone;
  chip:
    | 'queued'
    | 'uploading'
    | 'extracting'
    | 'parsed'
    | 'needs_review'
    | 'failed'
    | 'paused'
    | 'duplicate'
    | 'deleted';
}

export interface StagePresentation extends Omit<StageStyle, 'chip'> {
  chipLabel: string;
  title: string;
  message: string;
}

const QUEUED: StageStyle = {
  icon: 'cloud-upload-outline',
  tone: 'info',
  chip: 'queued',
};
const FAILED: StageStyle = {
  icon: 'alert-circle-outline',
  tone: 'error',
  chip: 'failed',
};

const STAGE_STYLES: Record<UploadStage, StageStyle> = {
  waiting: QUEUED,
  offline: QUEUED,
  retrying: QUEUED,
  uploading: { ...QUEUED, chip: 'uploading' },
  extracting: { icon: 'text-recognition', tone: 'info', chip: 'extracting' },
  parsed: { icon: 'check', tone: 'success', chip: 'parsed' },
  needs_review: {
    icon: 'alert-outline',
    tone: 'warning',
    chip: 'needs_review',
  },
  quota_exceeded: {
    icon: 'pause-circle-outline',
    tone: 'warning',
    chip: 'paused',
  },
  workspace_lost: {
    icon: 'account-group-outline',
    tone: 'warning',
    chip: 'paused',
  },
  duplicate: { icon: 'content-copy', tone: 'warning', chip: 'duplicate' },
  deleted: { icon: 'trash-can-outline', tone: 'info', chip: 'deleted' },
  failed: FAILED,
  extraction_failed: FAILED,
  unsupported_type: FAILED,
  file_too_large: FAILED,
  file_missing: FAILED,
};

function getChipLabel(chip: StageStyle['chip']): string {
  return chip === 'paused' || chip === 'duplicate' || chip === 'deleted'
    ? i18n.t(`upload.chips.${chip}`)
    : i18n.t(`common.statuses.${chip}`);
}

function getMessage({ stage, upload, invoice }: TrackedUpload): string {
  switch (stage) {
    case 'extraction_failed':
      return i18n.t(`errors.failures.${invoice?.failureCode ?? 'internal'}`);
    case 'unsupported_type':
    case 'file_too_large':
      return i18n.t(`errors.api.${stage}`);
    case 'failed':
      return i18n.t(
        upload.lastError === 'network_error'
          ? 'upload.messages.unreachable'
          : 'upload.messages.failed',
      );
    case 'offline':
    case 'retrying':
    case 'quota_exceeded':
    case 'workspace_lost':
    case 'duplicate':
    case 'file_missing':
      return i18n.t(`upload.messages.${stage}`);
    default:
      return '';
  }
}

export function getStagePresentation(
  trackedUpload: TrackedUpload,
): StagePresentation {
  const { chip, ...style } = STAGE_STYLES[trackedUpload.stage];
  return {
    ...style,
    chipLabel: getChipLabel(chip),
    title: i18n.t(`upload.stages.${trackedUpload.stage}`),
    message: getMessage(trackedUpload),
  };
}
