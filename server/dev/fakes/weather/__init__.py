"""The sample weather behind `FakeWeatherSource`."""
