.tint-blue {
  background: #d6eefc;
}
.tint-yellow {
  background: #fbf3c8;
}
.tint-green {
  background: #d9f5e3;
}
.tint-red {
  background: #ffdde0;
}
.tint-purple {
  background: #ebddfb;
}
.tint-orange {
  background: #fde4cf;
}
.tint-pink {
  background: #fcdff1;
}
.tint-teal {
  background: #d3eef0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
}
.avatar-large {
  width: 80px;
  height: 80px;
}
.avatar img {
  width: 66%;
}
.avatar-group {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
}
.badge {
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--primary-soft);
  color: var(--primary);
  font-size: 0.8125rem;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 290px), 1fr));
  gap: 12px;
  list-style: none;
}
.tiles .tile {
  height: 100%;
  padding: 14px 16px;
}

.empty {
  align-items: center;
  padding-block: 36px;
}
.empty .button {
  width: 100%;
  max-width: 320px;
}
.steps {
  display: grid;
  gap: 10px;
  list-style: none;
  counter-reset: step;
  font-size: 0.9375rem;
}
.steps li {
  display: flex;
  align-items: center;
  gap: 10px;
}
.steps li::before {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 700;
  content: counter(step);
  counter-increment: step;
}

.choices,
.avatar-choices {
  display: grid;
  gap: 8px;
  margin-top: 12px;
}
.choices {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr));
}
.avatar-choices {
  grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr));
}
.choices .alert,
.avatar-choices .alert {
  grid-column: 1 / -1;
}
.choice {
  padding: 8px 14px 8px 8px;
  border: 2px solid var(--divider);
  border-radius: 16px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-soft);
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}
.avatar-choice {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 14px 2px 8px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}
.avatar-choice input {
  position: absolute;
  top: 6px;
  right: 6px;
  width: 18px;
  height: 18px;
}

.chips {
  display: flex;
  gap: 6px;
  margin: 8px -4px 0;
  padding: 4px;
  overflow-x: auto;
  scrollbar-width: thin;
}
.chips a {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 14px;
  border: 2px solid transparent;
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
}
.chips a:first-child {
  background: var(--page);
}
.chips a[aria-current] {
  border-color: var(--primary);
}
