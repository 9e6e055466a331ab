"""Writes connectionReference.json with SciPy and statsmodels, independently of the app's code."""

import json
from pathlib import Path

import numpy as np
import statsmodels.api as sm
from scipy import stats

generator = np.random.default_rng(7)


def generate_series(day_count: int) -> np.ndarray:
    values = generator.normal(size=day_count)
    for index in range(1, day_count):
        values[index] = 0.6 * values[index - 1] + 0.8 * values[index]
    return values


def build_case(name: str, shared_day_count: int, weight: float, is_yes_or_no: bool = False) -> dict:
    day_count = shared_day_count * 5 // 4
    days = np.sort(generator.choice(day_count, shared_day_count, replace=False))
    first_values = generate_series(day_count)
    second_values = weight * first_values + 0.6 * generate_series(day_count)
    first = np.clip(np.round(5 + 2 * first_values[days]), 0, 10)
    second = 1.0 * (second_values[days] > 0) if is_yes_or_no else np.round(30 + second_values[days], 1)

    first_ranks, second_ranks = stats.rankdata(first), stats.rankdata(second)
    predictors = np.column_stack([second_ranks[1:], first_ranks[:-1], second_ranks[:-1], days[1:]])
    fit = sm.OLS(first_ranks[1:], sm.add_constant(predictors)).fit()
    partial_correlation = fit.tvalues[1] / np.sqrt(fit.tvalues[1] ** 2 + fit.df_resid)
    return {
        "name": name,
        "days": days.tolist(),
        "first": first.tolist(),
        "second": second.tolist(),
        "correlation": stats.spearmanr(first, second).statistic,
        "partialCorrelation": partial_correlation,
        "zScore": np.arctanh(partial_correlation) * np.sqrt(fit.df_resid - 1),
    }


cases = [
    build_case("14 days in the same direction", 14, 1.0),
    build_case("30 days in opposite directions", 30, -0.8),
    build_case("40 unrelated days", 40, 0.0),
    build_case("40 days with a yes/no tracker", 40, 1.0, is_yes_or_no=True),
]
Path(__file__).with_suffix(".json").write_text(json.dumps(cases))
