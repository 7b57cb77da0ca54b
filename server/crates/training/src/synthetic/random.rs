//! The seeded source of every choice in one sample.

use std::cell::RefCell;

use rand::distr::uniform::{SampleRange, SampleUniform};
use rand::rngs::Xoshiro256PlusPlus;
use rand::seq::SliceRandom;
use rand::{RngExt, SeedableRng};

/// Takes `&self` throughout, so that choices can be nested in one expression.
pub struct Random(RefCell<Xoshiro256PlusPlus>);

impl Random {
    pub fn new(seed: u64) -> Self {
        Self(RefCell::new(Xoshiro256PlusPlus::seed_from_u64(seed)))
    }

    /// Returns `true` with the given probability.
    pub fn draw_bool(&self, probability: f64) -> bool {
        self.0.borrow_mut().random_bool(probability)
    }

    pub fn draw<T: SampleUniform>(&self, range: impl SampleRange<T>) -> T {
        self.0.borrow_mut().random_range(range)
    }

    /// Draws a value whose logarithm is uniform, as prices and counts are.
    pub fn draw_logarithmic(&self, minimum: f64, maximum: f64) -> f64 {
        self.draw(minimum.ln()..=maximum.ln()).exp()
    }

    pub fn choose<T: Clone>(&self, options: &[T]) -> T {
        options[self.draw(0..options.len())].clone()
    }

    pub fn shuffle<T>(&self, values: &mut [T]) {
        values.shuffle(&mut *self.0.borrow_mut());
    }
}
