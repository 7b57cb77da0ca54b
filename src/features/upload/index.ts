export { QueuedUploadList } from './components/QueuedUploadList';
export { useShareIntakeNavigation } from './hooks/useShareIntakeNavigation';
export { useWorkspaceUploads } from './hooks/useWorkspaceUploads';
export { CameraScreen } from './screens/CameraScreen';
export { ProcessingScreen } from './screens/ProcessingScreen';
export { ShareIntakeScreen } from './screens/ShareIntakeScreen';
export { SuccessScreen } from './screens/SuccessScreen';
export { UploadScreen } from './screens/UploadScreen';
