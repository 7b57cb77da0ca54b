//! Fits each field's confidence to its accuracy on documents that the models have not seen.

use tallyfold_extraction::calibration::{Calibration, PlattScale};
use tallyfold_extraction::scoring::ScoredField;

use crate::metrics::Outcome;

/// Pulls a scale that few observations support toward the identity.
const SLOPE_PENALTY: f32 = 10.0;
const INTERCEPT_PENALTY: f32 = 4.0;

pub fn fit_calibration(outcomes: &[Outcome]) -> Calibration {
    let fit_field = |field: ScoredField| {
        let fields = outcomes
            .iter()
            .filter(|outcome| !outcome.is_rejected)
            .flat_map(|outcome| &outcome.fields);
        let observations = fields
            .filter(|outcome| outcome.field == Some(field))
            .map(|outcome| (outcome.confidence, outcome.is_correct));
        (
            field.get_name().to_owned(),
            fit_scale(&observations.collect::<Vec<_>>()),
        )
    };
    Calibration(ScoredField::ALL.into_iter().map(fit_field).collect())
}

/// Returns the scale on a grid with the least log loss for `observations` of confidence and truth.
fn fit_scale(observations: &[(f32, bool)]) -> PlattScale {
    let compute_loss = |scale: &PlattScale| {
        let losses = observations.iter().map(|&(confidence, is_correct)| {
            let probability = scale.scale_probability(confidence);
            -(if is_correct {
                probability
            } else {
                1.0 - probability
            })
            .max(f32::EPSILON)
            .ln()
        });
        losses.sum::<f32>()
            + SLOPE_PENALTY * (scale.slope - 1.0).powi(2)
            + INTERCEPT_PENALTY * scale.intercept.powi(2)
    };
    let grid = (4..=24).flat_map(|slope| {
        (-16..=16).map(move |intercept| PlattScale {
            slope: slope as f32 / 16.0,
            intercept: intercept as f32 / 8.0,
        })
    });
    let best = grid
        .map(|scale| (compute_loss(&scale), scale))
        .min_by(|first, second| first.0.total_cmp(&second.0));
    best.map_or(PlattScale::IDENTITY, |(_, scale)| scale)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn an_overconfident_field_is_scaled_to_its_accuracy() {
        let observations: Vec<(f32, bool)> =
            (0..1_000).map(|index| (0.99, index % 5 != 0)).collect();
        let confidence = fit_scale(&observations).scale_probability(0.99);
        assert!((confidence - 0.8).abs() < 0.03, "{confidence}");
    }

    #[test]
    fn no_observations_give_the_identity() {
        assert_eq!(fit_scale(&[]), PlattScale::IDENTITY);
    }
}
