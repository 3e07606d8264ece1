const Glyph = ({ path, size, color }) => (
  <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
    <path d={path} fill={color} />
  </svg>
);

export default Glyph;
