{% extends "live/layout.html" %}
{% set origin = flight.schedule.origin %}
{% set destination = flight.plan.destination %}

{% block title %}{{ flight.flight_number or "Flight" }} to {{ destination.city }} · {{ status.label }}{% endblock %}

{% block head %}
<script type="module" src="{{ url_for('.static', filename='page.js') }}"></script>
<noscript><meta http-equiv="refresh" content="{{ refresh_seconds }}"></noscript>
{% endblock %}

{% block content_attributes %}data-refresh-seconds="{{ refresh_seconds }}"{% endblock %}

{% block summary %}
<p class="flight-name">
  <strong>{{ flight.flight_number or "Flight to " ~ destination.city }}</strong>
  {% if flight.airline_name %}· {{ flight.airline_name }}{% endif %}
  {% if flight.operated_by %}· Operated by {{ flight.operated_by }}{% endif %}
</p>
<h1>{{ status.headline }}</h1>
<p class="explanation">{{ status.explanation }}</p>
{% endblock %}

{% block details %}
<div class="cards">
  <section class="card route" aria-label="Route">
    {% include "live/map.html" %}
    <div class="route-summary">
      <p><strong>{{ origin.iata }}</strong> {{ origin.city }}</p>
      <p class="chip {{ status.tone }}">{{ status.label }}</p>
      <p class="destination">
        {% if flight.arrival_airport %}
        <strong>{{ destination.iata }}</strong> {{ destination.city }}
        {% else %}
        <strong><s>{{ destination.iata }}</s></strong> Not known yet
        {% endif %}
      </p>
      {% if flown_percent and flight.arrival_airport %}
      <progress max="100" value="{{ flown_percent }}" aria-label="Share of the route flown"></progress>
      {% endif %}
      {% if position %}
      <p class="position"><b>{{ "Estimated position" if position.is_estimated else "Last reported" }}</b> {{ location_text }}</p>
      {% endif %}
    </div>
  </section>

  <div class="stops">
    {% for stop in stops %}{% include "live/stop.html" %}{% endfor %}
    {% if not flight.has_live_status %}
    <p class="card notice">The traveler entered these times, so delays and gates don’t show here. The airline has the latest.</p>
    {% elif step_index is not none %}
    <ol class="card steps" aria-label="Progress">
      {% for label in ["Scheduled", "Boarding", "Departed", "In the air", "Landed"] %}
      <li {% if loop.index0 <= step_index %}class="reached"{% endif %} {% if loop.index0 == step_index %}aria-current="step"{% endif %}>{{ label }}</li>
      {% endfor %}
    </ol>
    {% endif %}
  </div>
</div>

<footer>
  <p>
    Last updated
    <time datetime="{{ flight.last_refreshed_at.isoformat(timespec='seconds') }}" id="updated-at">
      {{- flight.last_refreshed_at | format_dated_time(destination, flight.taken_at) }} {{ destination.city }} time</time>.
  </p>
  <p>Flight times are local to each airport.</p>
  <p>Information only — the airline has the final word.</p>
</footer>
{% endblock %}
