import { admin } from "./admin";
import { artwork } from "./artwork";
import { auth } from "./auth";
import { billing } from "./billing";
import { board } from "./board";
import { bracket } from "./bracket";
import { championship } from "./championship";
import { city } from "./city";
import { common } from "./common";
import { connection } from "./connection";
import { discovery } from "./discovery";
import { following } from "./following";
import { gallery } from "./gallery";
import { home } from "./home";
import { importing } from "./importing";
import { inbox } from "./inbox";
import { intro } from "./intro";
import { match } from "./match";
import { profile } from "./profile";
import { registration } from "./registration";
import { report } from "./report";
import { schedule } from "./schedule";
import { scheduling } from "./scheduling";
import { sharing } from "./sharing";
import { stats } from "./stats";
import { table } from "./table";
import { team } from "./team";
import { wizard } from "./wizard";

export const messages = {
  admin,
  artwork,
  auth,
  billing,
  board,
  bracket,
  championship,
  city,
  common,
  connection,
  discovery,
  following,
  gallery,
  home,
  importing,
  inbox,
  intro,
  match,
  profile,
  registration,
  report,
  schedule,
  scheduling,
  sharing,
  stats,
  table,
  team,
  wizard,
};
