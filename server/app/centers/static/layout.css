.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.card {
  padding: 20px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.column {
  max-width: 992px;
  margin: 0 auto;
  padding: 0 16px;
}
main.column {
  padding-block: 20px 40px;
}
.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.list-row {
  padding: 8px 0;
}
.list-row + .list-row {
  border-top: 1px solid var(--divider);
}
.confirmation {
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
}

.hero {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px 16px 64px;
  border-radius: 0 0 32px 32px;
  background: var(--primary) var(--gradient);
  color: var(--card);
}
.hero img {
  width: 72px;
  height: 72px;
}
.hero strong {
  display: block;
  font-size: 1.75rem;
  line-height: 1.2;
}
.guest {
  max-width: 460px;
  margin: -44px auto 0;
  padding: 0 16px 32px;
}

.masthead {
  padding: 16px 0 44px;
  background: var(--primary) var(--gradient);
  color: var(--card);
}
.masthead-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.masthead img {
  width: 48px;
  height: 48px;
}
.masthead p {
  display: flex;
  flex: 1 1 8rem;
  flex-direction: column;
  min-width: 0;
}
.masthead strong {
  font-size: 1.125rem;
  line-height: 1.3;
}
.masthead span {
  font-size: 0.8125rem;
}
.masthead button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid rgb(255 255 255 / 60%);
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
}
.masthead :focus-visible {
  outline-color: var(--card);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  width: calc(100% - 32px);
  max-width: 960px;
  margin-top: -28px;
  padding: 6px;
  border-radius: 28px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.tabs a {
  display: grid;
  flex: 1 1 4.5rem;
  place-items: center;
  min-height: 44px;
  padding: 0 10px;
  border-radius: 22px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
}
.tabs a[aria-current] {
  background: var(--primary);
  color: var(--card);
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.count {
  color: var(--primary);
}

.back {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 8px;
  min-height: 44px;
  margin: -10px 0 -10px 4px;
  color: var(--primary);
  font-size: 0.9375rem;
  font-weight: 600;
}
.back::before,
.tile::after {
  flex: none;
  width: 9px;
  height: 9px;
  border: solid;
  border-width: 2px 2px 0 0;
  content: '';
}
.back::before {
  transform: rotate(-135deg);
}
.tile::after {
  margin-right: 4px;
  color: var(--outline);
  transform: rotate(45deg);
}

/* Keeps a focused control clear of the sticky button. */
html:has(.actions) {
  scroll-padding-bottom: 96px;
}
.actions {
  position: sticky;
  bottom: 0;
  margin: -16px -16px -24px;
  padding: 16px;
  background: linear-gradient(transparent, var(--page) 35%);
}
.actions-static {
  position: static;
  background: none;
}
.actions .button {
  width: 100%;
  max-width: 400px;
  margin: 0 auto;
}

@media (min-width: 760px) {
  .card {
    padding: 24px;
  }
  .split {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
  .hero {
    padding-block: 72px 112px;
  }
  .hero img {
    width: 96px;
    height: 96px;
  }
  .guest {
    margin-top: -72px;
  }
  .masthead {
    padding-block: 28px 56px;
  }
  .tabs a {
    flex: 1;
  }
}
