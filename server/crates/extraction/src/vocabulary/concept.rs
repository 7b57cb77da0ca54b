//! The language-independent meanings of printed labels.

use serde::Deserialize;

/// The meaning of a phrase. Labels are compositional: "Total incl. VAT" is `Total`, `Including`
/// and `Tax`. The vocabulary files list each concept's phrases under its snake-case name.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Concept {
    Invoice,
    Receipt,
    CreditNote,
    /// A word that as a title can mean money paid back.
    Refund,
    /// Marks a German "Gutschrift" as an invoice that the buyer issues, and not a credit note.
    SelfBilling,
    Document,
    OtherDocument,
    Number,
    Date,
    Issue,
    Due,
    /// A preposition that limits a time, such as "by" or "until".
    Deadline,
    /// A verb with which a sentence asks for the money or announces its collection.
    PaymentRequest,
    Order,
    Customer,
    Account,
    Reference,
    Delivery,
    Period,
    Previous,
    Terms,
    Days,
    Page,
    Time,
    Total,
    GrandTotal,
    AmountDue,
    Balance,
    Subtotal,
    Net,
    Gross,
    Amount,
    Tax,
    /// The tax as the United States names it.
    SalesTax,
    TaxBase,
    Including,
    Contained,
    Excluding,
    Rate,
    Withholding,
    Discount,
    Shipping,
    Fee,
    Tip,
    Rounding,
    Savings,
    Payment,
    PaymentMethod,
    DirectDebit,
    Change,
    CarriedForward,
    Summary,
    Description,
    Quantity,
    UnitPrice,
    Unit,
    Position,
    ItemCode,
    BillTo,
    ShipTo,
    Addressee,
    Seller,
    Name,
    Thanks,
    Closing,
    Salutation,
    /// Introduces the recipient's contact person or department.
    Attention,
    Staff,
    Software,
    LegalForm,
    BusinessType,
    Street,
    Phone,
    Web,
    TaxId,
    Registration,
    Bank,
    /// A common word of invoices that labels no field, such as "Notes".
    Heading,
    Currency,
    FunctionWord,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct ConceptSet(u128);

impl ConceptSet {
    pub fn contains(self, concept: Concept) -> bool {
        self.0 & Self::from(concept).0 != 0
    }

    pub fn contains_any(self, concepts: &[Concept]) -> bool {
        concepts.iter().any(|&concept| self.contains(concept))
    }

    pub fn is_empty(self) -> bool {
        self.0 == 0
    }

    pub fn union(self, other: Self) -> Self {
        Self(self.0 | other.0)
    }

    pub fn without(self, concept: Concept) -> Self {
        Self(self.0 & !Self::from(concept).0)
    }
}

impl From<Concept> for ConceptSet {
    fn from(concept: Concept) -> Self {
        Self(1 << concept as u8)
    }
}

impl FromIterator<ConceptSet> for ConceptSet {
    fn from_iter<I: IntoIterator<Item = Self>>(sets: I) -> Self {
        sets.into_iter().fold(Self::default(), Self::union)
    }
}
