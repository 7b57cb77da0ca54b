export { InvitationList } from './components/InvitationList';
export { WorkspaceCard } from './components/WorkspaceCard';
export { WorkspacePickerSheet } from './components/WorkspacePickerSheet';
export { WorkspaceSwitcher } from './components/WorkspaceSwitcher';
export { WorkspaceScreen } from './screens/WorkspaceScreen';
