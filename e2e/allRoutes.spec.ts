import { AxeBuilder } from "@axe-core/playwright";
import { createJpeg, toUpload } from "../dev/harness/images";
import { prepareAppPaths, SIGNED_OUT_PATHS } from "../test/support/appPaths";
import { expect, test } from "./support/fixtures";

for (const { locale, width } of [
  { locale: "pt-BR", width: 360 },
  { locale: "en-US", width: 1100 },
]) {
  test(`every route is accessible, error-free and self-contained in ${locale} at ${width} px`, async ({
    openApp,
    server,
  }, testInfo) => {
    test.setTimeout(420_000);
    const { organizer, paths } = await prepareAppPaths(server, toUpload(await createJpeg()));
    const options = {
      locale,
      viewport: { width, height: 780 },
      permissions: ["geolocation"],
      geolocation: { latitude: -23.56, longitude: -46.65 },
    };
    const visitorPage = await openApp("/credits", undefined, options);
    const organizerPage = await openApp("/credits", organizer, options);
    const problems: string[] = [];
    for (const page of [visitorPage, organizerPage]) {
      page.on(
        "console",
        (message) =>
          message.type() === "error" && problems.push(`${page.url()}: ${message.text()}`),
      );
      page.on("pageerror", (error) => problems.push(`${page.url()}: ${error.message}`));
      page.on(
        "request",
        (request) =>
          !request.url().startsWith(server.baseUrl) &&
          /^http/.test(request.url()) &&
          problems.push(`${page.url()}: requested ${request.url()}`),
      );
    }

    for (const [index, path] of paths.entries()) {
      const page = SIGNED_OUT_PATHS.includes(path) ? visitorPage : organizerPage;
      await page.goto(path);
      await page.locator("#preview").waitFor({ state: "detached" });
      await page.getByRole("heading").first().waitFor();
      await expect(page.getByRole("progressbar", { name: /…$/ })).toHaveCount(0);

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === "serious" || impact === "critical")
          problems.push(`${path}: ${id} in ${nodes[0].html}`);
      }
      if (await page.evaluate(() => document.body.scrollWidth > window.innerWidth))
        problems.push(`${path}: overflows sideways`);
      await page.screenshot({ path: testInfo.outputPath(`${String(index).padStart(2, "0")}.png`) });
    }

    expect(problems).toEqual([]);
  });
}
