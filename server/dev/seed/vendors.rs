//! The demo account's fictional vendors and tags.

pub const TAGS: [(&str, &str); 5] = [
    ("Software", "#A855F7"),
    ("Office", "#F97316"),
    ("Travel", "#3B82F6"),
    ("Meals", "#EC4899"),
    ("Equipment", "#22A559"),
];

pub struct Vendor {
    pub name: &'static str,
    pub address: &'static str,
    pub number_prefix: &'static str,
    pub currency: &'static str,
    pub tax_percent: i64,
    pub tag: &'static str,
    pub day_of_month: u32,
    /// The vendor sends an invoice every this many months.
    pub month_interval: u32,
    pub items: &'static [Item],
}

pub struct Item {
    pub description: &'static str,
    pub unit_price_cents: i64,
    /// The quantity varies by month, from 1 to this value.
    pub max_quantity: u32,
}

const fn build_item(description: &'static str, unit_price_cents: i64, max_quantity: u32) -> Item {
    Item {
        description,
        unit_price_cents,
        max_quantity,
    }
}

#[rustfmt::skip]
pub const VENDORS: [Vendor; 9] = [
    Vendor {
        name: "Harbor Lane Coworking", address: "14 Harbor Lane, Dublin 2", number_prefix: "HLC",
        currency: "EUR", tax_percent: 23, tag: "Office", day_of_month: 1, month_interval: 1,
        items: &[build_item("Dedicated desk", 24_000, 1), build_item("Meeting room, per hour", 1_800, 5)],
    },
    Vendor {
        name: "Nimbus Cloud Inc.", address: "500 Pine Street, Seattle, WA 98101", number_prefix: "NC",
        currency: "USD", tax_percent: 0, tag: "Software", day_of_month: 3, month_interval: 1,
        items: &[build_item("Compute instance", 2_400, 4), build_item("Object storage, 100 GB", 500, 3), build_item("Managed database", 1_500, 1)],
    },
    Vendor {
        name: "Kestrel Mobile", address: "Keizersgracht 210, Amsterdam", number_prefix: "KM",
        currency: "EUR", tax_percent: 21, tag: "Office", day_of_month: 8, month_interval: 1,
        items: &[build_item("Business plan", 3_200, 1), build_item("Roaming day pass", 450, 4)],
    },
    Vendor {
        name: "Meridian Rail", address: "Europaplatz 3, 10557 Berlin", number_prefix: "MR",
        currency: "EUR", tax_percent: 7, tag: "Travel", day_of_month: 5, month_interval: 1,
        items: &[build_item("Berlin to Hamburg, second class", 5_990, 3), build_item("Seat reservation", 490, 3)],
    },
    Vendor {
        name: "Trattoria Solferino", address: "Via Solferino 22, 20121 Milano", number_prefix: "TS",
        currency: "EUR", tax_percent: 10, tag: "Meals", day_of_month: 10, month_interval: 2,
        items: &[build_item("Lunch menu", 2_200, 4), build_item("Mineral water", 350, 2), build_item("Espresso", 180, 4)],
    },
    Vendor {
        name: "Paper & Pine Supplies", address: "8 Rue des Archives, 75004 Paris", number_prefix: "PP",
        currency: "EUR", tax_percent: 20, tag: "Office", day_of_month: 17, month_interval: 3,
        items: &[build_item("Copy paper, 500 sheets", 649, 5), build_item("Toner cartridge", 5_450, 2), build_item("Notebook A5", 890, 3)],
    },
    Vendor {
        name: "Hotel Alameda", address: "Calle de Atocha 41, 28012 Madrid", number_prefix: "HA",
        currency: "EUR", tax_percent: 10, tag: "Travel", day_of_month: 21, month_interval: 4,
        items: &[build_item("Double room, per night", 11_800, 3), build_item("Breakfast", 1_400, 3)],
    },
    Vendor {
        name: "Typecase Studio LLC", address: "77 Grand Avenue, Brooklyn, NY 11205", number_prefix: "TC",
        currency: "USD", tax_percent: 0, tag: "Software", day_of_month: 14, month_interval: 3,
        items: &[build_item("Design suite, quarterly seat", 4_500, 2)],
    },
    Vendor {
        name: "Voltmark Electronics", address: "Mariahilfer Strasse 88, 1070 Wien", number_prefix: "VE",
        currency: "EUR", tax_percent: 20, tag: "Equipment", day_of_month: 24, month_interval: 5,
        items: &[build_item("27-inch monitor", 32_900, 2), build_item("USB-C dock", 8_900, 1)],
    },
];
