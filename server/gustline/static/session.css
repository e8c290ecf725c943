.trace { position: relative; }
.trace img { display: block; width: 100%; height: auto; border-radius: 20px; background: #0b2e42; }
.trace figcaption { position: absolute; right: 14px; bottom: 8px; font-size: 11px; }
.trace a { color: #b8c9d2; text-decoration: none; }
.heading { display: grid; gap: 2px; padding: 4px; }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
.photos img { display: block; width: 100%; aspect-ratio: 1; border-radius: 14px; object-fit: cover; }
