<section class="card stop">
  <h2>{{ stop.heading }}</h2>
  <p class="stop-date">{{ stop.gate_time | format_local_date(stop.airport) }}</p>
  <p class="stop-time">
    <strong>{{ stop.gate_time | format_local_time(stop.airport) }}</strong>
    {% if stop.shift_text %}
    <span><s><span class="visually-hidden">Scheduled for </span>{{ stop.scheduled_at | format_local_time(stop.airport) }}</s> · {{ stop.shift_text }}</span>
    {% endif %}
  </p>
  <time class="viewer-time" datetime="{{ stop.gate_time.isoformat(timespec='seconds') }}" data-time-zone="{{ stop.airport.time_zone }}" hidden></time>
  <p>{{ stop.airport.name }}</p>
  {% if stop.values_by_label %}
  <dl class="tiles">
    {% for label, value in stop.values_by_label.items() %}
    <div>
      <dt>{{ label }}</dt>
      {% if value %}<dd>{{ value }}</dd>{% else %}<dd class="unknown">Not yet</dd>{% endif %}
    </div>
    {% endfor %}
  </dl>
  {% endif %}
</section>
