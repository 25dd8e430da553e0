import { z } from "zod";
import { idField, nameField, noteField, webAddressField } from "../fields";
import { announcementInput, creationInput } from "../inputs";
import { createListSchema, type RouteTable } from "../route";
import { announcementView, photoView, sponsorView } from "../views/championshipViews";

const csvExport = { method: "GET", contentType: "text/csv", output: z.string() } as const;
const calendarFeed = {
  method: "GET",
  contentType: "text/calendar",
  isPublic: true,
  output: z.string(),
} as const;

export const contentRoutes = {
  listAnnouncements: {
    method: "GET",
    path: "/championships/:championshipId/announcements",
    summary: "List announcements, newest first",
    isPublic: true,
    output: createListSchema(announcementView),
  },
  postAnnouncement: {
    method: "POST",
    path: "/championships/:championshipId/announcements",
    summary: "Post an announcement",
    input: announcementInput.extend(creationInput.shape),
    output: announcementView,
  },
  updateAnnouncement: {
    method: "PATCH",
    path: "/announcements/:announcementId",
    summary: "Edit an announcement",
    input: announcementInput.partial(),
    output: announcementView,
  },
  deleteAnnouncement: {
    method: "DELETE",
    path: "/announcements/:announcementId",
    summary: "Delete an announcement",
  },
  listPhotos: {
    method: "GET",
    path: "/championships/:championshipId/photos",
    summary: "List photos, newest first",
    isPublic: true,
    output: createListSchema(photoView),
  },
  uploadPhoto: {
    method: "POST",
    path: "/championships/:championshipId/photos",
    summary: "Add a photo",
    upload: "photo",
    input: creationInput,
    output: photoView,
  },
  deletePhoto: { method: "DELETE", path: "/photos/:photoId", summary: "Delete a photo" },
  addSponsor: {
    method: "POST",
    path: "/championships/:championshipId/sponsors",
    summary: "Add a sponsor",
    input: creationInput.extend({ name: nameField, url: webAddressField.nullish() }),
    output: sponsorView,
  },
  setSponsorLogo: {
    method: "PUT",
    path: "/sponsors/:sponsorId/logo",
    summary: "Set a sponsor's logo",
    upload: "logo",
    output: sponsorView,
  },
  removeSponsor: { method: "DELETE", path: "/sponsors/:sponsorId", summary: "Remove a sponsor" },
  reportAbuse: {
    method: "POST",
    path: "/championships/:championshipId/abuse-reports",
    summary: "Report a championship or one of its photos to the operator",
    input: creationInput.extend({ photoId: idField.optional(), reason: noteField.min(1) }),
  },
  exportStandings: {
    ...csvExport,
    path: "/championships/:championshipId/standings.csv",
    summary: "Export the tables",
    isPublic: true,
  },
  exportMatches: {
    ...csvExport,
    path: "/championships/:championshipId/matches.csv",
    summary: "Export the matches",
    isPublic: true,
  },
  exportScorers: {
    ...csvExport,
    path: "/championships/:championshipId/scorers.csv",
    summary: "Export the scorers",
    isPublic: true,
  },
  exportRegistrations: {
    ...csvExport,
    path: "/championships/:championshipId/registrations.csv",
    summary: "Export the registrations with their answers",
  },
  getChampionshipCalendar: {
    ...calendarFeed,
    path: "/championships/:championshipId/calendar.ics",
    summary: "Calendar feed of a championship",
  },
  getTeamCalendar: {
    ...calendarFeed,
    path: "/teams/:teamId/calendar.ics",
    summary: "Calendar feed of a team",
  },
} as const satisfies RouteTable;
