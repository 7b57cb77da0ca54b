export { FocusedStatusBar } from './FocusedStatusBar';
export { Header, TabHeader } from './Header';
export { Screen } from './Screen';
export { UiProvider } from './UiProvider';
