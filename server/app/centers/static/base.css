/* The app's design tokens, type and controls. */

@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Pretendard-Regular.subset.woff2') format('woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Pretendard-SemiBold.subset.woff2') format('woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Pretendard-Bold.subset.woff2') format('woff2');
}

:root {
  --gradient: linear-gradient(120deg, #6462ac, #0272ad);
  --primary: #0272ad;
  --primary-soft: #eaf6fe;
  --accent-text: #b24408;
  --accent-soft: #fef3e9;
  --success: #1b7a3d;
  --success-soft: #e1f7e9;
  --error: #c62828;
  --error-soft: #fdecec;
  --page: #f5f7fa;
  --card: #fff;
  --divider: #e0e5ec;
  --outline: #8793a5;
  --text: #212121;
  --text-secondary: #5f6368;
  --shadow: 0 4px 16px rgb(46 45 92 / 7%);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Pretendard,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.35;
}
h2,
legend {
  margin-bottom: 4px;
  font-size: 1.0625rem;
  font-weight: 700;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input {
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  background: none;
  cursor: pointer;
}
fieldset {
  min-width: 0;
  border: 0;
}
:focus-visible {
  outline: 3px solid #3b1fa8;
  outline-offset: 2px;
}
a:active,
button:active,
[aria-busy] button {
  opacity: 0.65;
}

.lead {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}
.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.centered {
  text-align: center;
}
.attention {
  color: var(--accent-text);
  font-weight: 600;
}

.button,
.button-plain {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  border-radius: 28px;
  font-weight: 700;
  text-align: center;
}
.button {
  min-height: 52px;
  padding: 8px 24px;
  background: var(--primary) var(--gradient);
  color: var(--card);
}
.button-compact {
  flex: none;
  min-height: 44px;
  padding: 8px 20px;
  font-size: 0.9375rem;
}
.button-outline {
  border: 1.5px solid var(--primary);
  background: var(--card);
  color: var(--primary);
}
.button-danger {
  background: var(--error);
}
.button-plain {
  flex: none;
  padding: 0 12px;
  color: var(--primary);
  font-size: 0.9375rem;
  font-weight: 600;
}
.danger {
  color: var(--error);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }
  .button-plain:hover {
    text-decoration: underline;
  }
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1.5px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
}
.field input:focus {
  border-color: var(--primary);
  outline: 3px solid #d6eefc;
  outline-offset: 0;
}
.field input[readonly] {
  border-color: var(--divider);
  background: var(--page);
}
.field input[aria-invalid] {
  border-color: var(--error);
}
.password {
  position: relative;
}
.password input {
  padding-right: 4rem;
}
.password button {
  position: absolute;
  top: 4px;
  right: 6px;
}
.password button[aria-pressed='true'] {
  background: var(--primary-soft);
}

.alert {
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.9375rem;
}
.alert ul {
  margin-top: 4px;
  padding-left: 20px;
}
.alert-error {
  background: var(--error-soft);
  color: var(--error);
}
.alert-success {
  background: var(--success-soft);
  color: var(--success);
  font-weight: 600;
}
.alert-warning {
  background: var(--accent-soft);
  color: var(--accent-text);
}
.alert-info {
  background: var(--primary-soft);
}
