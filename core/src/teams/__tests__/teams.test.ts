import { TestChampionship } from "../../__tests__/TestChampionship";
import type { FormFieldType } from "../../model";
import { parseFormAnswer } from "../formAnswers";

const createOpenCup = () => new TestChampionship(["São João"], { registration: "open" });

test.each(["sao joao", "SÃO  JOÃO ", "SãoJoão", "\u200eSão João"])(
  "the name %j is taken by São João",
  (name) => {
    expect(() => createOpenCup().run("addTeam", { name })).toThrow("team_name_taken");
  },
);

test("a pending request counts as a captaincy", () => {
  const cup = createOpenCup();
  cup.run("registerTeam", { name: "First" }, "ana");
  expect(() => cup.run("registerTeam", { name: "Second" }, "ana")).toThrow("already_captain");
});

test("a rejected captain may ask again with the same name", () => {
  const cup = createOpenCup();
  cup.run("rejectTeam", { teamId: cup.run("registerTeam", { name: "First" }, "ana").output.id });
  expect(cup.run("registerTeam", { name: "First" }, "ana").output.status).toBe("pending");
});

test("registering with another request's id reveals nothing", () => {
  const cup = createOpenCup();
  const { id } = cup.run("registerTeam", { name: "First" }, "ana").output;
  expect(() => cup.run("registerTeam", { id, name: "Second" }, "bia")).toThrow("not_found");
});

test("adding a player with the id of another team's player reveals nothing", () => {
  const cup = new TestChampionship("AB");
  const input = { id: cup.addPlayer("A", "Ana"), teamId: cup.getTeamId("B"), name: "Bia" };
  expect(() => cup.run("addPlayer", input, "captain B")).toThrow("id_in_use");
});

test("a form field sent again without its id keeps the id that its answers refer to", () => {
  const formFields = [{ label: "Phone", type: "phone" as const, required: true }];
  const cup = new TestChampionship("A", { formFields });
  const [{ id }] = cup.state.championship.formFields;
  expect(cup.run("updateChampionship", { formFields }).output.formFields).toMatchObject([{ id }]);
});

test("a link hands the captaincy over, once", () => {
  const cup = createOpenCup();
  const linkId = cup.run(
    "createCaptainLink",
    { teamId: cup.getTeamId("São João") },
    "captain São João",
  ).output.id;
  cup.run("redeemLink", { linkId }, "ana");
  expect(() => cup.run("redeemLink", { linkId }, "bia")).toThrow("link_used");
  expect(cup.state.teams[0].captainId).toBe("ana");
});

test("a removed moderator's unused links stop working", () => {
  const cup = createOpenCup();
  cup.isPro = true;
  cup.run("redeemLink", { linkId: cup.run("createModeratorLink").output.id }, "ana");
  const linkId = cup.run("createCaptainLink", { teamId: cup.getTeamId("São João") }, "ana").output
    .id;
  cup.run("removeModerator", { moderatorId: cup.state.moderators[0].id });
  expect(() => cup.run("redeemLink", { linkId }, "ana")).toThrow("not_found");
});

test("importing the same list twice adds nothing", () => {
  const cup = createOpenCup();
  const teams = [
    { name: "sao joao", players: [{ name: "Ana" }] },
    { name: "New", players: [{ name: "Bia", number: 7 }] },
  ];
  const { state } = cup.run("importTeams", { teams });
  expect(cup.run("importTeams", { teams }).state).toBe(state);
  expect([state.teams.length, state.players.length]).toEqual([2, 2]);
});

describe("form answers", () => {
  const parseAnswer = (type: FormFieldType, answer: string | number) =>
    parseFormAnswer(
      { id: "field", label: "Field", type, options: ["Manhã"], required: true },
      answer,
    );

  test.each<[FormFieldType, string | number, string | number]>([
    ["number", "1,5", 1.5],
    ["number", "1.5", 1.5],
    ["number", "0,125", 0.125],
    ["number", "1.234,50", 1234.5],
    ["number", "1,234.50", 1234.5],
    ["number", "1.000.000", 1e6],
    ["number", "1 234", 1234],
    ["number", 1.234, 1.234],
    ["number", 0, 0],
    ["phone", "(11) 98765-4321", "11987654321"],
    ["phone", "+351 912.345.678", "+351912345678"],
    ["choice", " manha", "Manhã"],
  ])("%s %j is stored as %j", (type, answer, expected) => {
    expect(parseAnswer(type, answer)).toBe(expected);
  });

  test.each<[FormFieldType, string, string]>([
    ["number", "1.234", "answer_ambiguous_number"],
    ["number", "1,2,3", "answer_not_number"],
    ["phone", "12345", "answer_not_phone"],
    ["choice", "Noite", "answer_not_option"],
    ["text", "  ", "answer_required"],
  ])("%s %j is refused with %s", (type, answer, code) => {
    expect(() => parseAnswer(type, answer)).toThrow(code);
  });
});
