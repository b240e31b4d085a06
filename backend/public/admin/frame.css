/* The values of LOOK.md, and the frame around every page. */
:root {
  --navy: #1e3a5f;
  --navy-dark: #152a45;
  --navy-light: #2e4a6f;
  --silver: #c0c0c0;
  --silver-light: #e5e7eb;
  --page: #f5f7fa;
  --card: #ffffff;
  --inset: #edf1f7;
  --border: #e2e8f0;
  --control-border: #c5ceda;
  --scrim: rgb(21 42 69 / 55%);
  --secondary: #475569;
  --on-navy: #ffffff;
  --on-navy-secondary: #cbd5e1;
  --accent: #1d4ed8;
  --success: #047857;
  --danger: #b91c1c;
  --focus: var(--accent);
  --shadow: 0 2px 8px rgb(30 58 95 / 6%);
  --raised: 0 12px 32px rgb(21 42 69 / 28%);
  --gutter: 24px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--navy);
  font:
    14px/20px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

main:focus-visible {
  outline: none;
}

.portal {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}

.skip {
  position: fixed;
  z-index: 1;
  top: 8px;
  left: 8px;
  &:not(:focus) {
    translate: 0 -200%;
  }
}

.page-header {
  --focus: var(--on-navy);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 68px;
  padding: 8px var(--gutter);
  border-bottom: 2px solid var(--silver);
  background: var(--navy);
  color: var(--on-navy);

  p {
    color: var(--on-navy-secondary);
  }

  .grow {
    flex-basis: 120px;
  }

  .button {
    border: 0;
    background: var(--silver-light);
  }

  .back {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    margin-left: -12px;
    border-radius: 8px;
    color: inherit;
    &:hover {
      background: var(--navy-light);
    }
  }
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 1280px;
  padding: var(--gutter);
}

.gate {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px 16px 64px;
  background: var(--navy);

  main {
    width: 100%;
    max-width: 420px;
  }

  header {
    display: grid;
    justify-items: center;
    margin-bottom: 24px;
    color: var(--on-navy-secondary);
    strong {
      margin-top: -16px;
      color: var(--on-navy);
      font-size: 24px;
      line-height: 30px;
      letter-spacing: 1px;
    }
  }

  .card.stack {
    padding: 24px;
    border-radius: 16px;
    box-shadow: var(--raised);
  }
}

@media (width < 1024px) {
  :root {
    --gutter: 16px;
  }

  .portal {
    display: block;
  }
}
