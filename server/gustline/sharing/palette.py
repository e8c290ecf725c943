"""The colours of the app's dark theme, for pictures that the server draws."""

COLORS = {
    "background": "#06121A",
    "text": "#EDF5F8",
    "textSecondary": "#96ADBA",
    "accent": "#C9F455",
    "mapWater": "#0B2E42",
    "mapLand": "#1C2A30",
    "mapCoastline": "#2F5568",
}
SPEED_SHADES = [
    "#4A58DD",
    "#3F79F6",
    "#3199F6",
    "#27B7E5",
    "#26D1CB",
    "#2FE6AD",
    "#43F48E",
    "#5FFC73",
    "#82FD5B",
    "#A7F648",
    "#CAE939",
    "#E8D52F",
    "#FDBB27",
    "#FF9D22",
    "#FF7C1C",
    "#F35B17",
    "#D93C10",
    "#BA2208",
]
