{% set base = live_map.base %}
<figure class="map">
  <svg viewBox="{{ base.view_box }}" preserveAspectRatio="xMidYMid slice" role="img" aria-label="Map of the direct route from {{ origin.city }} to {{ destination.city }}">
    <circle class="water" cx="{{ base.view.globe_center[0] | round }}" cy="{{ base.view.globe_center[1] | round }}" r="{{ base.view.globe_radius | round }}"/>
    <path id="land" class="land" data-map-key="{{ base.key }}" {% if base.key != loaded_map_key %}d="{{ base.land_path }}"{% endif %}/>
    <path class="track remaining" d="{{ live_map.remaining_path }}"/>
    <path class="track halo" d="{{ live_map.flown_path }}"/>
    <path class="track" d="{{ live_map.flown_path }}"/>
    {% for marker in base.markers %}
    <g transform="translate({{ marker.x }} {{ marker.y }})">
      {% set is_replaced = flight.is_diverted and marker.iata == flight.schedule.destination.iata %}
      <g class="marker {{ 'replaced' if is_replaced }}">
        <circle r="5"/>
        <text y="{{ -14 if marker.has_label_above != is_replaced else 23 }}">{{ marker.iata }}</text>
      </g>
    </g>
    {% endfor %}
    {% if position %}
    <g id="aircraft" transform="{{ live_map.aircraft_transform }}"><use class="aircraft" href="#plane"/></g>
    {% endif %}
  </svg>
</figure>
