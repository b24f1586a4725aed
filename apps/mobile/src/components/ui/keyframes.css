@keyframes fade-down {
  from {
    opacity: 0;
    transform: translateY(-10px);
  }
}

@keyframes rise {
  from {
    opacity: 0;
    transform: translateY(64px);
  }
}

@keyframes dim {
  to {
    opacity: 0.4;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .moving-fade-down {
    animation: fade-down 350ms ease-out var(--delay) backwards;
  }

  .moving-rise {
    animation: rise 200ms ease-out var(--delay);
  }

  .moving-pulse {
    animation: dim 800ms var(--delay) infinite alternate;
  }
}
