"""Counts and durations as they are written in a sentence."""

NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
LONG_DURATION_ROUNDING_MINUTES = 5


def spell_count(count: int, singular: str, plural: str) -> str:
    """Return, for example, "one storm", "two storms" or "12 storms"."""
    number = NUMBER_WORDS[count] if count < len(NUMBER_WORDS) else str(count)
    return f"{number} {singular if count == 1 else plural}"


def spell_duration(minutes: int) -> str:
    """Return "16 minutes", or from an hour upward a rounded value such as "1 hour 20 minutes"."""
    if minutes < 60:
        return "1 minute" if minutes == 1 else f"{minutes} minutes"
    step = LONG_DURATION_ROUNDING_MINUTES
    hours, remainder = divmod(round(minutes / step) * step, 60)
    hours_text = "1 hour" if hours == 1 else f"{hours} hours"
    return f"{hours_text} {remainder} minutes" if remainder else hours_text
