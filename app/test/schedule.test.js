import { instantAt, spanOfDays } from "@fieldplan/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { layOutDay } from "../src/components/schedule/weekLayout";
import { createCompany, press, renderApp } from "./support/app";

const ZONE = "Europe/Paris";
const WEDNESDAY = "2025-06-04";
const THURSDAY = "2025-06-05";

const during = (from, to, day = WEDNESDAY) => ({
  start: instantAt(day, from, ZONE),
  end: instantAt(day, to, ZONE),
});
const eventNamed = (title) => screen.findByRole("button", { name: new RegExp(`^${title},`) });
const show = (name) => press(screen.getByRole("tab", { name }));

describe("the screen", () => {
  beforeEach(() => {
    const realNow = Date.now;
    const shift = Date.parse(instantAt(WEDNESDAY, "09:15", ZONE)) - realNow();
    jest.spyOn(Date, "now").mockImplementation(() => realNow() + shift);
  });
  afterEach(() => Date.now.mockRestore());

  test("each view shows its own events", async () => {
    const company = await createCompany();
    const { lead, members } = await company.addTeam();
    const mill = await company.add("customer", { name: "Old Mill" });
    const plan = (title, person, fields) =>
      company.add("event", { type: "appointment", title, assigneeIds: [person.id], ...fields });
    await plan("Survey", lead, during("09:00", "10:00"));
    await plan("Repair", lead, during("11:00", "12:00"));
    await plan("Delivery", members[0], during("10:00", "11:00"));
    await plan("Handover", lead, { ...during("10:00", "11:00", THURSDAY), customerId: mill.id });
    await renderApp(lead);

    await eventNamed("Now: Survey");
    await eventNamed("Next event: Repair");
    await eventNamed("Survey");
    expect(screen.queryByText(/Delivery|Handover/)).toBeNull();

    await press("Next day");
    await eventNamed("Handover");
    await press("Today");
    await eventNamed("Survey");

    await show("Week");
    await eventNamed("Handover");
    expect(screen.getByTestId("now-line")).toBeOnTheScreen();
    expect(screen.queryByText("Delivery")).toBeNull();

    await show("Team");
    const layout = { width: 1000, height: 600 };
    fireEvent(screen.getByTestId("team-board"), "layout", { nativeEvent: { layout } });
    await screen.findByLabelText(/^Delivery,/);

    await show("Customer");
    await press(/^Customer/);
    await press(await screen.findByRole("radio", { name: /Old Mill/ }));
    await eventNamed("Handover");
    expect(screen.queryByText("Delivery")).toBeNull();
  });

  test("the badge and the card follow a change made offline", async () => {
    const company = await createCompany();
    const device = await renderApp(await company.addUser("employee"));
    await screen.findByText("No events — tap + to add one.");
    await screen.findByRole("button", { name: "Synced" });

    device.goOffline();
    await screen.findByRole("button", { name: "Offline" });
    await device.add("event", { type: "appointment", title: "Leak", ...during("14:00", "15:00") });
    await screen.findByRole("button", { name: "Pending 1" });
    await screen.findByText("Not sent yet");

    device.goOnline();
    await screen.findByRole("button", { name: "Synced" });
    await screen.findByRole("button", { name: "Leak, 14:00–15:00" });
  });
});

describe("a column of the week", () => {
  const places = (events, day = WEDNESDAY, mostLanes = 3) =>
    layOutDay(events, day, ZONE, mostLanes).blocks.map(({ event, ...place }) => place);

  test("only events that overlap share its width", () => {
    expect(places([during("09:00", "11:00"), during("10:00", "12:00"), during("12:00", "13:00")])).toEqual([
      { from: 540, to: 660, lane: 0, lanes: 2 },
      { from: 600, to: 720, lane: 1, lanes: 2 },
      { from: 720, to: 780, lane: 0, lanes: 1 },
    ]);
  });

  test("what does not fit is counted", () => {
    const crowd = Array(4).fill(during("09:00", "10:00"));
    expect(places(crowd, WEDNESDAY, 2).map(({ more }) => more)).toEqual([undefined, 3]);
  });

  test("a night's work shows on both days", () => {
    const night = { start: instantAt(WEDNESDAY, "22:00", ZONE), end: instantAt(THURSDAY, "02:00", ZONE) };
    expect(places([night])).toMatchObject([{ from: 1320, to: 1440 }]);
    expect(places([night], THURSDAY)).toMatchObject([{ from: 0, to: 120 }]);
  });

  test("on the day the clocks change, events sit at their clock time and a whole day is all-day", () => {
    const day = "2025-03-30";
    const whole = spanOfDays(day, 1, ZONE);
    expect(layOutDay([whole, during("09:00", "10:00", day)], day, ZONE, 2)).toMatchObject({
      allDay: [whole],
      blocks: [{ from: 540, to: 600 }],
    });
  });
});
