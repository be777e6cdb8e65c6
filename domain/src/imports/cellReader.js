import { invalid } from "../problems.js";
import { foldText, groupBy, ownValue } from "../values.js";
import { wordOf } from "./table.js";

/** Turns cells into values. An empty cell gives undefined, as does a bad one, which also adds a problem. */
export class CellReader {
  newTeams = [];

  constructor({ customer = [], team = [] }, newId) {
    this.newId = newId;
    this.teamIds = new Map(team.map(({ id, name }) => [foldText(name), id]));
    this.customersBy = ["reference", "name"].map((field) =>
      groupBy(customer, (record) => foldText(record[field])),
    );
  }

  startRow(cells) {
    Object.assign(this, { cells, problems: [] });
  }

  #read(column, parse, reason, values) {
    const text = this.cells[column];
    const value = text && parse(text);
    if (text && value === undefined) this.problems.push(invalid(column, reason, { text, ...values }));
    return value;
  }

  number(column) {
    const parse = (text) =>
      /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(",", ".")) : undefined;
    return this.#read(column, parse, "import_number");
  }

  /** Only the year-first form is taken: 01/02/2031 is two different days. */
  day(column) {
    const parse = (text) => /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[ T]00:00\S*)?$/.exec(text)?.slice(1).join("-");
    return this.#read(column, parse, "import_day");
  }

  choice(column, valuesByWord) {
    const choices = Object.keys(valuesByWord).join(", ");
    return this.#read(column, (text) => ownValue(valuesByWord, wordOf(text)), "import_choice", { choices });
  }

  customer(column) {
    const find = (text) => {
      const found = this.customersBy.map((index) => index.get(foldText(text))).find(Boolean);
      return found?.length === 1 ? found[0].id : undefined;
    };
    return this.#read(column, find, "import_customer");
  }

  /** A team that does not exist yet is created. */
  team(column) {
    return this.#read(column, (name) => {
      const key = foldText(name);
      if (!this.teamIds.has(key)) {
        this.teamIds.set(key, this.newId());
        this.newTeams.push({ id: this.teamIds.get(key), name });
      }
      return this.teamIds.get(key);
    });
  }
}
