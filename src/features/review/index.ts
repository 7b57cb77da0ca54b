export { DuplicateReviewScreen } from './screens/DuplicateReviewScreen';
export { ReviewQueueScreen } from './screens/ReviewQueueScreen';
