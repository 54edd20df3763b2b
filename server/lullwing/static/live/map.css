/* Markers are drawn in pixels. The scale undoes the ratio of the view box to the map's width. */
.map {
  --marker-scale: 3.2;
  position: relative;
  flex: auto;
  aspect-ratio: 3 / 2;
  background: var(--space);
}

.map svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

.water {
  fill: var(--water);
}

.land {
  fill: var(--land);
  fill-rule: evenodd;
  stroke: var(--land-border);
  stroke-width: 0.6;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.track {
  fill: none;
  stroke: var(--primary);
  stroke-width: 3.5;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.track.halo {
  stroke: var(--halo);
  stroke-width: 7;
}

.track.remaining {
  stroke-width: 3;
  stroke-dasharray: 0.1 7;
}

.marker {
  transform: scale(var(--marker-scale));
}

.marker circle {
  fill: var(--halo);
  stroke: var(--primary);
  stroke-width: 3;
}

.marker text,
.aircraft {
  fill: var(--text);
  stroke: var(--halo);
  stroke-width: 3;
  stroke-linejoin: round;
  paint-order: stroke;
}

.marker text {
  font-size: 13px;
  font-weight: 900;
  text-anchor: middle;
}

.marker.replaced circle {
  stroke: var(--secondary-text);
  stroke-width: 2;
  transform: scale(0.7);
}

.marker.replaced text {
  fill: var(--secondary-text);
  font-size: 11px;
  font-weight: 700;
}

.aircraft {
  transform: scale(calc(var(--marker-scale) * 1.2));
}

@media (min-width: 30rem) {
  .map {
    --marker-scale: 2.3;
  }
}

@media (min-width: 56rem) {
  .map {
    --marker-scale: 2;
    aspect-ratio: 19 / 10;
  }
}
