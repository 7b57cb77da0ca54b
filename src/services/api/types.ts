import type { components } from './schema';

type Schemas = components['schemas'];

export type Appearance = Schemas['Appearance'];
export type DeletedInvoice = Schemas['DeletedInvoice'];
export type ErrorBody = Schemas['ErrorBody'];
export type FailureCode = Schemas['FailureCode'];
export type FieldEvidence = Schemas['FieldEvidence'];
export type FieldName = Schemas['FieldName'];
export type Invitation = Schemas['Invitation'];
export type Invoice = Schemas['Invoice'];
export type InvoiceChanges = Schemas['InvoiceChanges'];
export type InvoicePatch = Schemas['InvoicePatch'];
export type InvoiceStatus = Schemas['InvoiceStatus'];
export type LineItem = Schemas['LineItem'];
export type LineItemInput = Schemas['LineItemInput'];
export type Member = Schemas['Member'];
export type Plan = Schemas['Plan'];
export type ReviewReason = Schemas['ReviewReason'];
export type Role = Schemas['Role'];
export type ServerEvent = Schemas['ServerEvent'];
export type Session = Schemas['Session'];
export type Tag = Schemas['Tag'];
export type TaxLine = Schemas['TaxLine'];
export type Usage = Schemas['Usage'];
export type User = Schemas['User'];
export type Workspace = Schemas['Workspace'];
