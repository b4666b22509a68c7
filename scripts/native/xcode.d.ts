/** The part of the untyped `xcode` package that the checks use. */
declare module 'xcode' {
  type Reference = { value: string; comment: string };

  type Project = {
    parseSync(): Project;
    getFirstTarget(): { uuid: string };
    pbxResourcesBuildPhaseObj(targetUuid: string): { files: Reference[] };
    /** A key that ends in `_comment` holds a string. */
    pbxFileReferenceSection(): Record<string, string | { path: string; sourceTree: string }>;
    pbxXCBuildConfigurationSection(): Record<
      string,
      string | { buildSettings: Record<string, string> }
    >;
  };

  export function project(pbxprojPath: string): Project;
}
