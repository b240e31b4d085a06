.sidebar {
  --focus: var(--on-navy);
  --secondary: var(--on-navy-secondary);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: var(--navy-dark);
  color: var(--on-navy);

  a,
  button {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    text-decoration: none;
    outline-offset: -2px;
    cursor: pointer;
  }

  .brand {
    min-height: 68px;
    padding: 8px 16px;
    strong {
      font-size: 16px;
      letter-spacing: 0.5px;
    }
    img {
      border-radius: 8px;
    }
  }

  .menu-button {
    display: none;
    flex: none;
  }

  nav {
    flex-direction: column;
    padding: 12px;
    border: 0;
    background: var(--navy-dark);
    color: var(--on-navy-secondary);

    :is(a, button):hover,
    [aria-current='true'] {
      background: var(--navy-light);
      color: var(--on-navy);
    }

    [aria-current='true'] {
      box-shadow: inset 3px 0 var(--silver);
      font-weight: 600;
    }

    form {
      display: grid;
      margin-top: auto;
      padding-top: 12px;
    }

    p {
      padding: 12px 12px 8px;
      border-top: 1px solid var(--navy-light);
      color: var(--on-navy);
    }
  }
}

/* The menu is a popover, which a wide window shows in place. */
@media (width >= 1024px) {
  .sidebar nav {
    position: static;
    display: flex;
    flex: 1;
    width: auto;
  }
}

@media (width < 1024px) {
  .sidebar {
    position: static;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    height: auto;
    padding-right: 4px;

    .brand {
      min-height: 56px;
    }

    .menu-button,
    nav:popover-open {
      display: flex;
    }

    nav {
      left: auto;
      width: 264px;
      height: 100%;
      &::backdrop {
        background: var(--scrim);
      }
    }
  }
}
