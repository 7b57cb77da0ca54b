//! Where each XML syntax keeps an invoice's values.

use super::xml::Path;

/// Header paths start at the root element, and all others at the element that their group selects.
pub struct Syntax {
    pub invoice_number: Path,
    pub type_code: Path,
    pub invoice_date: Path,
    pub due_date: Path,
    pub vendor_name: Path,
    pub currency: Path,
    pub line_total: Path,
    pub tax_basis: Path,
    pub tax: Path,
    pub total: Path,
    pub items: ItemSyntax,
    pub adjustments: AdjustmentSyntax,
    pub tax_lines: TaxLineSyntax,
}

pub struct ItemSyntax {
    pub elements: Path,
    pub description: Path,
    pub quantity: Path,
    pub price: Path,
    /// The number of units to which `price` refers.
    pub price_quantity: Path,
    pub amount: Path,
}

pub struct AdjustmentSyntax {
    pub elements: Path,
    pub is_charge: Path,
    pub description: Path,
    pub amount: Path,
}

pub struct TaxLineSyntax {
    pub elements: Path,
    pub rate: Path,
    pub net_amount: Path,
    pub tax_amount: Path,
}

pub fn find_syntax(root_name: &str) -> Option<&'static Syntax> {
    match root_name {
        "CrossIndustryInvoice" | "CrossIndustryDocument" => Some(&CII),
        "Invoice" | "CreditNote" => Some(&UBL),
        _ => None,
    }
}

/// UN/CEFACT Cross Industry Invoice. The wildcards also match the names of ZUGFeRD 1.
const CII: Syntax = Syntax {
    invoice_number: Path("*ExchangedDocument/ID"),
    type_code: Path("*ExchangedDocument/TypeCode"),
    invoice_date: Path("*ExchangedDocument/IssueDateTime/DateTimeString"),
    due_date: Path("*Transaction/*Settlement/*PaymentTerms/DueDateDateTime/DateTimeString"),
    vendor_name: Path("*Transaction/*Agreement/SellerTradeParty/Name"),
    currency: Path("*Transaction/*Settlement/InvoiceCurrencyCode"),
    line_total: Path("*Transaction/*Settlement/*Summation/LineTotalAmount"),
    tax_basis: Path("*Transaction/*Settlement/*Summation/TaxBasisTotalAmount"),
    tax: Path("*Transaction/*Settlement/*Summation/TaxTotalAmount"),
    total: Path("*Transaction/*Settlement/*Summation/GrandTotalAmount"),
    items: ItemSyntax {
        elements: Path("*Transaction/IncludedSupplyChainTradeLineItem"),
        description: Path("SpecifiedTradeProduct/Name|SpecifiedTradeProduct/Description"),
        quantity: Path("*Delivery/BilledQuantity"),
        price: Path("*Agreement/NetPriceProductTradePrice/ChargeAmount"),
        price_quantity: Path("*Agreement/NetPriceProductTradePrice/BasisQuantity"),
        amount: Path("*Settlement/*Summation/LineTotalAmount"),
    },
    adjustments: AdjustmentSyntax {
        elements: Path(
            "*Transaction/*Settlement/*AllowanceCharge|*Transaction/*Settlement/*ServiceCharge",
        ),
        is_charge: Path("ChargeIndicator/Indicator"),
        description: Path("Reason|Description"),
        amount: Path("ActualAmount|AppliedAmount"),
    },
    tax_lines: TaxLineSyntax {
        elements: Path("*Transaction/*Settlement/ApplicableTradeTax"),
        rate: Path("*ApplicablePercent"),
        net_amount: Path("BasisAmount"),
        tax_amount: Path("CalculatedAmount"),
    },
};

/// OASIS Universal Business Language.
const UBL: Syntax = Syntax {
    invoice_number: Path("ID"),
    type_code: Path("InvoiceTypeCode|CreditNoteTypeCode"),
    invoice_date: Path("IssueDate"),
    due_date: Path("DueDate|PaymentMeans/PaymentDueDate"),
    vendor_name: Path(
        "*SupplierParty/Party/*LegalEntity/RegistrationName|*SupplierParty/Party/PartyName/Name",
    ),
    currency: Path("DocumentCurrencyCode"),
    line_total: Path("LegalMonetaryTotal/LineExtensionAmount"),
    tax_basis: Path("LegalMonetaryTotal/TaxExclusiveAmount"),
    tax: Path("TaxTotal/TaxAmount"),
    total: Path("LegalMonetaryTotal/TaxInclusiveAmount"),
    items: ItemSyntax {
        elements: Path("InvoiceLine|CreditNoteLine"),
        description: Path("Item/Name|Item/Description"),
        quantity: Path("InvoicedQuantity|CreditedQuantity"),
        price: Path("Price/PriceAmount"),
        price_quantity: Path("Price/BaseQuantity"),
        amount: Path("LineExtensionAmount"),
    },
    adjustments: AdjustmentSyntax {
        elements: Path("AllowanceCharge"),
        is_charge: Path("ChargeIndicator"),
        description: Path("AllowanceChargeReason"),
        amount: Path("Amount"),
    },
    tax_lines: TaxLineSyntax {
        elements: Path("TaxTotal/TaxSubtotal"),
        rate: Path("TaxCategory/Percent"),
        net_amount: Path("TaxableAmount"),
        tax_amount: Path("TaxAmount"),
    },
};
