// A rig is one loaded preset, a node is one of its blocks, and an instance is one voicing or file
// of a node. The client numbers all three, and resources, from one increasing sequence.

export const SCENE_COUNT = 8
export const PATH_COUNT = 2
/** Port 0 is the FX Loop. The others are for hosted plug-ins. */
export const SEND_RETURN_PORT_COUNT = 9
export const FX_LOOP_PORT = 0
export const MAX_CALIBRATION_DB = 24

/** In place of a path's input channel or output pair. */
export const NO_ROUTE = -1
/** In place of path B's input channel. */
export const PATH_A_ROUTE = -2

/** A node holds one row of these f32 columns for each scene. */
export enum SceneColumn {
  /** 0 passes audio through. */
  InstanceId,
  Bypassed,
  FirstParameter,
}

export enum GraphCommand {
  /** rigId */
  CreateRig = 0x100,
  /** firstRigId, lastRigId. Each is freed once it is inactive and silent. */
  RemoveRigs,
  /** rigId */
  ActivateRig,
  /** rigId, sceneIndex from 0 */
  SelectScene,
  /** rigId, f32 beatsPerMinute */
  SetRigTempo,
  /** rigId, pathIndex, inputChannel, isStereoInput, outputPair, f32 levelDb, f32 pan */
  SetPath,
  /** nodeId, rigId, blockType, splitNodeId (for a Mixer and the nodes of lane 2; otherwise 0) */
  CreateNode,
  /** nodeId, pathIndex, previousNodeId (0 for the start of the path) */
  InsertNode,
  /** nodeId. The node fades out, and is freed when its tail has ended. */
  RemoveNode,
  /** nodeId, sceneMask, column, f32 value */
  SetSceneValue,
  /** instanceId, nodeId, voicing, resourceId or 0, f32 calibrationDb, sceneIndex of first values */
  CreateInstance,
  /** instanceId, nodeId */
  RemoveInstance,
  /** f32 beatsPerMinute for every rig, or 0 for each rig's own */
  SetGlobalTempo,
  /** f32 depthDb (0 is off), f32 releaseMilliseconds */
  SetWetDuck,
  /** portIndex, channelCount (0 disconnects), sendChannel, returnChannel, latencyFrames */
  SetSendReturnPort,
  /** Asks for a `Status` event. */
  ReportStatus,
}

export enum GraphEvent {
  /** rigId, sceneIndex. Sent when the engine, and not the client, changed either. */
  SelectionChanged = 0x100,
  /** nodeId of a block that produced a non-finite sample and was reset */
  NodeFault,
  /** activeRigId or 0, sceneIndex, latencyFrames and effectCount of the last chunk */
  Status,
}
