import { canHaveSlip } from "@fieldplan/domain";
import FollowUpSection from "./FollowUpSection";
import PhotoSection from "./PhotoSection";
import SlipSection from "./SlipSection";
import StopsMap from "./StopsMap";

/** What is done on site, for an event's detail. */
export default function FieldworkSections({ event }) {
  if (event.away) return null;
  return (
    <>
      <StopsMap events={[event]} />
      <SlipSection event={event} />
      <PhotoSection event={event} />
      {canHaveSlip(event) ? <FollowUpSection event={event} /> : null}
    </>
  );
}
