import { z } from "zod";
import { FOLLOW_TARGETS, MODALITIES } from "../../model";
import { acceptNumericText, latitudeField, longitudeField, nameField } from "../fields";
import { createListSchema, type RouteTable } from "../route";
import { organizerView } from "../views/accountViews";
import { championshipCard } from "../views/championshipViews";

const modalityFilter = z.object({ modality: z.enum(MODALITIES).optional() });

export const discoveryRoutes = {
  listNearby: {
    method: "GET",
    path: "/championships/nearby",
    summary: "List open championships within a radius, nearest first",
    isPublic: true,
    input: modalityFilter.extend({
      lat: acceptNumericText(latitudeField),
      lng: acceptNumericText(longitudeField),
      radiusKm: acceptNumericText(z.number().min(1).max(50)).default(25),
    }),
    output: createListSchema(championshipCard.extend({ distanceKm: z.number() })),
  },
  searchChampionships: {
    method: "GET",
    path: "/championships/search",
    summary: "Find open championships by name",
    isPublic: true,
    input: modalityFilter.extend({ query: nameField }),
    output: createListSchema(championshipCard),
  },
  getOrganizer: {
    method: "GET",
    path: "/organizers/:organizerId",
    summary: "Get an organizer and their open championships",
    isPublic: true,
    output: organizerView.extend({ championships: z.array(championshipCard) }),
  },
  listFollows: {
    method: "GET",
    path: "/me/follows",
    summary: "List what the user follows",
    output: z.object({
      organizers: z.array(organizerView),
      championships: z.array(championshipCard),
    }),
  },
  addFollow: {
    method: "PUT",
    path: "/me/follows/:targetId",
    summary: "Follow an organizer or a championship",
    input: z.object({ targetType: z.enum(FOLLOW_TARGETS) }),
  },
  removeFollow: { method: "DELETE", path: "/me/follows/:targetId", summary: "Stop following" },
} as const satisfies RouteTable;
