import { isCancelled } from "@fieldplan/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import locate from "../../helpers/fieldwork/locate";
import { hasCoordinates, hasLocation } from "../../helpers/fieldwork/mapLinks";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import { reportError } from "../../libs/crashReports";
import { loadMapbox } from "../../libs/mapbox";
import AppText from "../common/AppText";

const STREET_ZOOM = 14;
const MARGIN = { paddingTop: 36, paddingBottom: 36, paddingLeft: 36, paddingRight: 36 };

function frameOf(stops) {
  const corner = (extreme) => ["lng", "lat"].map((axis) => extreme(...stops.map((stop) => stop[axis])));
  const [sw, ne] = [corner(Math.min), corner(Math.max)];
  return sw.join() === ne.join()
    ? { centerCoordinate: sw, zoomLevel: STREET_ZOOM }
    : { bounds: { sw, ne }, padding: MARGIN };
}

function LocatedMap({ events }) {
  const { t } = useTranslation("fieldwork");
  const styles = useStyles();
  const { scheme } = useTheme();
  const [Mapbox, setMapbox] = useState(null);
  useEffect(() => void loadMapbox().then(setMapbox, reportError), []);

  const key = JSON.stringify(events.map(({ address, lat, lng }) => [address, lat, lng]));
  const { data = [] } = useLiveQuery(
    [],
    (replica) => Promise.all(events.map((event) => locate(replica, event))),
    [key],
  );
  const stops = data.map((place, index) => ({ ...place, number: index + 1 })).filter(hasCoordinates);
  if (!Mapbox || stops.length === 0) return null;

  return (
    <View aria-label={t("map", { count: stops.length })} style={styles.frame}>
      <Mapbox.MapView
        style={styles.map}
        styleURL={scheme === "dark" ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
        scrollEnabled={false}
        scaleBarEnabled={false}
      >
        <Mapbox.Camera animationMode="none" {...frameOf(stops)} />
        {stops.map(({ number, lat, lng }) => (
          <Mapbox.MarkerView key={number} coordinate={[lng, lat]} allowOverlap>
            <View style={styles.pin}>
              <AppText variant="chip" tone="onAccent">
                {events.length > 1 ? number : null}
              </AppText>
            </View>
          </Mapbox.MarkerView>
        ))}
      </Mapbox.MapView>
    </View>
  );
}

/** Events on a map, numbered in their order. Without Mapbox it is nothing, and their addresses stand alone. */
export default function StopsMap({ events }) {
  const stops = events.filter((event) => hasLocation(event) && !isCancelled(event));
  return loadMapbox && stops.length > 0 ? <LocatedMap events={stops} /> : null;
}

const useStyles = themedStyles(({ colors, radius }) => ({
  frame: { height: 180, borderRadius: radius.card, overflow: "hidden", backgroundColor: colors.track },
  map: { flex: 1 },
  pin: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
