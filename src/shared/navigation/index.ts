import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FieldName } from '../../services/api';
import type { DateRange } from '../utils';

export type TabParamList = {
  Dashboard: undefined;
  /** `range` replaces the list's filters with that period. */
  Invoices: { range?: DateRange } | undefined;
  /** The raised button. It opens `Upload` and is never focused. */
  Add: undefined;
  Review: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** The camera returns its result as `capturedFile`. */
  Upload: { capturedFile?: { uri: string; name: string } } | undefined;
  Camera: undefined;
  ShareIntake: undefined;
  /** `isNewUpload` is true when the files were just confirmed, rather than opened from a list. */
  Processing: { uploadIds: string[]; isNewUpload?: boolean };
  Success: { invoiceId: string };

  /** With `isInReviewQueue`, resolving the invoice moves on to the next one of the queue. */
  InvoiceDetails: { invoiceId: string; isInReviewQueue?: boolean };
  /** `choices` are values picked on the details screen and not saved yet. */
  InvoiceEdit: {
    invoiceId: string;
    choices?: Partial<Record<FieldName, string>>;
    focusedField?: FieldName;
  };
  InvoiceOriginal: { invoiceId: string; highlightedField?: FieldName };
  RecentlyDeleted: undefined;
  DuplicateReview: { invoiceId: string; isInReviewQueue?: boolean };

  Workspace: undefined;
  Tags: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

/** For `useNavigation<RootNavigation>()`, where `replace` or `popTo` is needed. */
export type RootNavigation = RootScreenProps<
  keyof RootStackParamList
>['navigation'];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
