.card.route {
  display: flex;
  flex-direction: column;
  padding: 0;
  overflow: hidden;
}

.route-summary {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px 8px;
  padding: 14px 16px 16px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.route-summary strong {
  display: block;
  color: var(--text);
  font-size: min(2rem, 8.3vw);
  font-weight: 900;
  line-height: 1.15;
  white-space: nowrap;
}

.destination {
  text-align: right;
}

.position {
  grid-column: 1 / -1;
  margin-block: -2px;
}

.position b {
  color: var(--text);
}

.chip {
  align-self: start;
  margin-top: 4px;
  padding: 5px 12px;
  border-radius: 1rem;
  background: var(--neutral-tint);
  font-weight: 700;
  text-align: center;
}

.chip.active {
  background: var(--primary-tint);
  color: var(--primary);
}

.chip.positive {
  background: var(--positive-tint);
  color: var(--positive);
}

.chip.changed {
  background: var(--changed-tint);
  color: var(--changed);
}

progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--primary);
}

progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--primary);
}

.stop {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: center;
  gap: 2px 12px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.stop > :nth-child(n + 3) {
  grid-column: 1 / -1;
}

.stop h2,
.stop-date {
  font-size: 0.75rem;
  font-weight: 700;
}

.stop h2 {
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.stop-time {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 10px;
}

.stop-time strong {
  color: var(--text);
  font-size: 1.5rem;
  font-weight: 900;
}

.stop:first-child .stop-time strong {
  font-size: 2rem;
}

.viewer-time {
  color: var(--primary);
  font-weight: 700;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 10px;
}

.tiles div {
  flex: 1 1 4.5rem;
  padding: 8px;
  border-radius: 14px;
  background: var(--neutral-tint);
  text-align: center;
}

.tiles dt {
  font-size: 0.75rem;
}

.tiles dd {
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 900;
  line-height: 1.5rem;
}

.tiles .unknown {
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 400;
}

.notice {
  align-content: center;
  background: var(--primary-tint);
  box-shadow: none;
  font-size: 0.875rem;
}

.steps {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  gap: 12px 4px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  list-style: none;
  text-align: center;
  white-space: nowrap;
}

.steps li {
  flex: 1;
}

.steps li::before {
  content: '';
  display: block;
  height: 6px;
  margin-bottom: 6px;
  border-radius: 3px;
  background: var(--border);
}

.steps .reached::before {
  background: var(--primary);
}

.steps [aria-current] {
  color: var(--primary);
  font-weight: 700;
}

@media (max-width: 23rem) {
  .chip {
    margin-top: 2px;
    padding-inline: 10px;
    font-size: 0.75rem;
  }

  .steps {
    font-size: 0.6875rem;
  }
}

@media (min-width: 56rem) {
  .route-summary {
    padding: 18px 24px 22px;
    font-size: 1rem;
  }
}
