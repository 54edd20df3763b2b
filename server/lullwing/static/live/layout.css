* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Lato,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 2rem;
  font-weight: 900;
  line-height: 1.16;
  letter-spacing: -0.015em;
  text-wrap: balance;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.column {
  max-width: 36rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.masthead {
  position: absolute;
  z-index: 1;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  height: 4rem;
  padding-inline: 20px;
  color: var(--sky-text);
}

.brand {
  flex: none;
  font-size: 1.25rem;
  font-weight: 900;
  letter-spacing: -0.01em;
}

.connection {
  padding: 5px 12px;
  border-radius: 1rem;
  background: var(--sky-control);
  font-size: 0.75rem;
  font-weight: 700;
}

.connection::before {
  content: '';
  display: inline-block;
  width: 0.65em;
  height: 0.65em;
  margin-right: 0.55em;
  border-radius: 50%;
  background: var(--disconnected);
}

.connection.connected::before {
  background: var(--connected);
}

.sky {
  position: relative;
  padding: 4.75rem 0 5.25rem;
  background: var(--sky);
  color: var(--sky-text);
}

.sky .column {
  display: grid;
  gap: 6px;
  padding-inline: 20px;
}

.sky p {
  text-wrap: pretty;
  color: var(--sky-secondary-text);
}

.sky strong {
  color: var(--sky-text);
}

.clouds {
  position: absolute;
  bottom: -1px;
  width: 100%;
  height: 5rem;
  fill: var(--background);
}

.details {
  position: relative;
}

.cards,
.stops {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.cards {
  margin-top: -3.75rem;
}

.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

footer {
  padding: 20px 8px 32px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  line-height: 1.5;
  text-align: center;
}

.unavailable {
  text-align: center;
}

.unavailable .sky {
  display: grid;
  align-items: center;
  min-height: 50vh;
}

.unavailable .column {
  width: 100%;
}

.trail {
  max-width: 34rem;
  margin-inline: auto;
}

.unavailable .details {
  max-width: 32rem;
  padding: 32px 24px;
}

.unavailable h1 {
  margin-bottom: 12px;
  font-size: 2rem;
}

.unavailable p {
  text-wrap: balance;
  color: var(--secondary-text);
}

@media (min-width: 56rem) {
  h1 {
    font-size: 3.25rem;
  }

  .column,
  .sky .column {
    max-width: 70rem;
    padding-inline: 32px;
  }

  .masthead {
    height: 5rem;
  }

  .brand {
    font-size: 1.5rem;
  }

  .sky {
    padding: 6rem 0 8rem;
    font-size: 1.125rem;
  }

  .clouds {
    height: 8rem;
  }

  .cards {
    grid-template-columns: minmax(0, 1fr) 23.5rem;
    gap: 16px;
    margin-top: -5.75rem;
  }

  .stops {
    display: flex;
    flex-direction: column;
    gap: 16px;
  }

  .stop {
    flex: auto;
  }

  .stops .card {
    padding: 20px;
  }

  footer {
    font-size: 0.875rem;
  }
}
