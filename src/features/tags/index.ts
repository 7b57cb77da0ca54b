export { TagEditorSheet } from './components/TagEditorSheet';
export { TagsScreen } from './screens/TagsScreen';
