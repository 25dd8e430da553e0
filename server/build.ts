import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { buildSync } from "esbuild";
import { dependencies } from "./package.json";
import { WEB_BUILD_DIRECTORY } from "./src/paths";

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ["src/main.ts", "src/cli.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== "@copaviva/core"),
});

// Compressed once here, so that serving the web build costs no CPU.
for (const name of readdirSync(WEB_BUILD_DIRECTORY, { recursive: true, encoding: "utf8" })) {
  if (!/\.(js|css|ttf)$/.test(name)) continue;
  const filePath = path.join(WEB_BUILD_DIRECTORY, name);
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.gz`, gzipSync(content, { level: 9 }));
  writeFileSync(
    `${filePath}.br`,
    brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}
