"""The sports. `npm run generate:api` copies this list into the app, which translates the names."""

from typing import Literal, NamedTuple


class Sport(NamedTuple):
    id: str
    name: str
    family: Literal["board", "wheel", "snow", "foot", "other"]
    surface: Literal["water", "land_snow"]
    # A Material Design icon name.
    icon: str
    is_wind_sport: bool
    # A speed that the sport does not sustain for 60 s; above it the app proposes a trim.
    max_plausible_speed_ms: int

    @property
    def detects_jumps(self) -> bool:
        return self.family == "board"


SPORTS = [
    Sport("kitesurf", "Kitesurf", "board", "water", "kitesurfing", True, 32),
    Sport("wingfoil", "Wingfoil", "board", "water", "surfing", True, 25),
    Sport("windsurf", "Windsurf", "board", "water", "sail-boat", True, 30),
    Sport("kitefoil", "Kitefoil", "board", "water", "kitesurfing", True, 27),
    Sport("windfoil", "Windfoil", "board", "water", "sail-boat", True, 25),
    Sport("parawing", "Parawing", "board", "water", "paragliding", True, 20),
    Sport("surf", "Surf", "board", "water", "surfing", False, 20),
    Sport("surf_foil", "Surf foil", "board", "water", "waves", False, 18),
    Sport("downwind_foil", "Downwind foil", "board", "water", "weather-windy", True, 18),
    Sport("pump_foil", "Pump foil", "board", "water", "wave", False, 12),
    Sport("efoil", "E-foil", "board", "water", "lightning-bolt", False, 18),
    Sport("wakeboard", "Wakeboard", "board", "water", "ski-water", False, 20),
    Sport("sup", "Stand-up paddle", "board", "water", "oar", False, 9),
    Sport("snowboard", "Snowboard", "board", "land_snow", "snowboard", False, 38),
    Sport("snowkite", "Snowkite", "board", "land_snow", "kite", True, 35),
    Sport("landkite", "Kite landboard", "board", "land_snow", "kite-outline", True, 28),
    Sport("skateboard", "Skateboard", "board", "land_snow", "skateboarding", False, 25),
    Sport("cycling", "Cycling", "wheel", "land_snow", "bike", False, 28),
    Sport("gravel", "Gravel", "wheel", "land_snow", "bicycle", False, 22),
    Sport("mountain_bike", "Mountain bike", "wheel", "land_snow", "bike-fast", False, 22),
    Sport("ebike", "E-bike", "wheel", "land_snow", "bicycle-electric", False, 22),
    Sport("inline_skating", "Inline skating", "wheel", "land_snow", "rollerblade", False, 17),
    Sport("scooter", "Scooter", "wheel", "land_snow", "human-scooter", False, 14),
    Sport("wheelchair", "Wheelchair", "wheel", "land_snow", "wheelchair-accessibility", False, 13),
    Sport("land_sailing", "Land sailing", "wheel", "land_snow", "windsock", True, 40),
    Sport("skiing", "Skiing", "snow", "land_snow", "ski", False, 42),
    Sport("ski_touring", "Ski touring", "snow", "land_snow", "image-filter-hdr", False, 30),
    Sport("cross_country_skiing", "Cross-country skiing", "snow", "land_snow", "ski-cross-country", False, 18),
    Sport("ice_skating", "Ice skating", "snow", "land_snow", "skate", False, 17),
    Sport("sledding", "Sledding", "snow", "land_snow", "sledding", False, 20),
    Sport("running", "Running", "foot", "land_snow", "run", False, 8),
    Sport("trail_running", "Trail run", "foot", "land_snow", "run-fast", False, 8),
    Sport("walking", "Walking", "foot", "land_snow", "walk", False, 5),
    Sport("hiking", "Hiking", "foot", "land_snow", "hiking", False, 5),
    Sport("nordic_walking", "Nordic walking", "foot", "land_snow", "walk", False, 5),
    Sport("snowshoeing", "Snowshoeing", "foot", "land_snow", "snowshoeing", False, 5),
    Sport("sailing", "Sailing", "other", "water", "sail-boat", True, 26),
    Sport("kayak", "Kayak", "other", "water", "kayaking", False, 9),
    Sport("rowing", "Rowing", "other", "water", "rowing", False, 9),
    Sport("open_water_swimming", "Open-water swim", "other", "water", "swim", False, 4),
    Sport("water_ski", "Water ski", "other", "water", "ski-water", False, 25),
    Sport("horse_riding", "Horse riding", "other", "land_snow", "horse-human", False, 18),
    Sport("paragliding", "Paragliding", "other", "land_snow", "paragliding", False, 35),
]
SPORTS_BY_ID = {sport.id: sport for sport in SPORTS}
