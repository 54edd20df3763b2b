"""Rules for the dates and local times that a traveler enters."""

MAX_DAYS_BACK = 1
MAX_DAYS_AHEAD = 330
